import {useController, useWatch} from 'react-hook-form';
import {
  createManualPriceSchema,
  type ManualPriceInput,
} from '@actions/forms/productForms';
import {addManualPrice} from '@actions/prices/manualPrices';
import {AmountField} from '@components/molecules/AmountField';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {DateField} from '@components/molecules/DateField';
import {TextField} from '@components/molecules/TextField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {
  queryProductDetail,
  type ProductDetail,
} from '@db/queries/prices/productDetail';
import {MIN_DAY} from '@domain/limits';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {formatQuantity} from '@utils/formatPrices';
import {formatTrend} from '@utils/formatTrend';

const text = strings.productDetail.price;

export const ManualPriceForm = ({detail}: {detail: ProductDetail}) => {
  const {product, shopPrices, records} = detail;
  const {unit, currency, packSize} = product;
  const runtime = useRuntime();
  const {decimalMark} = runtime.services;
  const form = useSchemaForm(createManualPriceSchema, {
    currency,
    price: '',
    quantity: packSize ?? 1,
    date: useAppStore(state => state.today),
    // The shop of the last manual price continues its series.
    shopName: records.find(record => record.receiptId === null)?.shopName ?? '',
  });
  const {control} = form;
  const quantity = useController({control, name: 'quantity'}).field;
  const shopName = useWatch({control, name: 'shopName'});

  const savePrice = async (price: ManualPriceInput) => {
    await addManualPrice(runtime, product.id, price);
    const savedDetail = await queryProductDetail(
      runtime.database,
      product.id,
      MIN_DAY,
    );
    return {
      message: text.saved,
      detail: savedDetail?.trend
        ? `${product.name}: ${formatTrend(savedDetail.trend, decimalMark)}`
        : strings.productDetail.needsSecondPrice,
    };
  };
  return (
    <FormPage
      title={text.title}
      subtitle={product.name}
      form={form}
      submitLabel={text.save}
      onSubmit={savePrice}>
      <AmountField
        control={control}
        name="price"
        label={
          quantity.value === 1
            ? strings.prices.pricePerUnit[unit]
            : text.packPrice
        }
        currency={currency}
        isLarge
        autoFocus
      />
      {packSize !== null && packSize !== 1 && (
        <ChipGroup
          label={text.basis}
          options={[
            {
              value: packSize,
              label: text.perPack(formatQuantity(packSize, unit, decimalMark)),
            },
            {value: 1, label: strings.prices.perUnit[unit]},
          ]}
          value={quantity.value}
          onChange={quantity.onChange}
        />
      )}
      <DateField control={control} name="date" />
      <TextField
        control={control}
        name="shopName"
        label={text.shop}
        hint={text.shopHint}
      />
      {shopPrices.length > 0 && (
        <ChipGroup
          label={text.knownShops}
          options={shopPrices.map(shop => ({
            value: shop.shopName,
            label: shop.shopName,
          }))}
          value={shopName}
          onChange={name =>
            form.setValue('shopName', name, {shouldDirty: true})
          }
        />
      )}
    </FormPage>
  );
};
