import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {
  createNewProductSchema,
  type NewProduct,
} from '@actions/forms/productForms';
import {createTrackedProduct} from '@actions/prices/tracking';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {TextField} from '@components/molecules/TextField';
import {CurrencyField} from '@components/organisms/CurrencyField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {unitSchema} from '@domain/receipts/resolvedReceipt';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import type {RootScreenProps} from '@interfaces/routes';

const text = strings.inflation.newProduct;
const UNIT_OPTIONS = unitSchema.options.map(value => ({
  value,
  label: strings.prices.perUnit[value],
}));

export const NewProductScreen = ({
  navigation,
  route,
}: RootScreenProps<'NewProduct'>) => {
  const runtime = useRuntime();
  const form = useSchemaForm(createNewProductSchema, {
    name: route.params.name,
    unit: 'pcs',
    currency: useAppStore(({settings}) => settings.homeCurrency),
  });
  const {control} = form;
  const unit = useController({control, name: 'unit'}).field;
  const productIdRef = useRef(0);

  const saveProduct = async (product: NewProduct) => {
    productIdRef.current = await createTrackedProduct(runtime, product);
    return {message: strings.inflation.nowTracking(product.name)};
  };
  return (
    <FormPage
      title={text.title}
      subtitle={text.subtitle}
      form={form}
      submitLabel={text.save}
      onSubmit={saveProduct}
      onSaved={() =>
        navigation.replace('ManualPriceEditor', {
          productId: productIdRef.current,
        })
      }>
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
        autoFocus
      />
      <FieldFrame label={text.unit}>
        <ChipGroup
          label={text.unit}
          options={UNIT_OPTIONS}
          value={unit.value}
          onChange={unit.onChange}
        />
      </FieldFrame>
      <CurrencyField control={control} name="currency" />
    </FormPage>
  );
};
