import {useController} from 'react-hook-form';
import {
  createProductSchema,
  SIZE_UNITS,
  type ProductEdit,
  type ProductFormValues,
} from '@actions/forms/productForms';
import {editProduct} from '@actions/prices/editProduct';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {TextField} from '@components/molecules/TextField';
import {CategoryField} from '@components/organisms/CategoryField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {queryPriceRecords} from '@db/queries/prices/productDetail';
import type {DecimalMark} from '@domain/money/parseAmount';
import {isSoldLoose, type Product} from '@domain/prices/product';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {useShelfPrice} from '@hooks/useShelfPrice';

const text = strings.productDetail.editor;
const UNIT_OPTIONS = SIZE_UNITS.map(value => ({
  value,
  label: text.sizeUnits[value],
}));
const SMALL_UNITS = {kg: 'g', l: 'ml'} as const;

const getSizeValues = (
  product: Product,
  decimalMark: DecimalMark,
): Pick<ProductFormValues, 'sizeUnit' | 'size'> => {
  const {unit, packSize} = product;
  if (unit === 'pcs' || packSize === null) {
    return {sizeUnit: isSoldLoose(product) ? null : 'pcs', size: ''};
  }
  const isSmall = packSize < 1;
  const size = Number(
    isSmall ? (packSize * 1000).toFixed(1) : packSize.toFixed(4),
  );
  return {
    sizeUnit: isSmall ? SMALL_UNITS[unit] : unit,
    size: String(size).replace('.', decimalMark),
  };
};

export const ProductForm = ({product}: {product: Product}) => {
  const runtime = useRuntime();
  const {formatShelfPrice, decimalMark} = useShelfPrice();
  const form = useSchemaForm(createProductSchema, {
    name: product.name,
    categoryId: product.categoryId,
    ...getSizeValues(product, decimalMark),
  });
  const {control} = form;
  const sizeUnit = useController({control, name: 'sizeUnit'}).field;

  const saveProduct = async (changes: ProductEdit) => {
    await editProduct(runtime, product.id, changes);
    const [latest] = await queryPriceRecords(runtime.database, product.id);
    const savedProduct = {...product, ...changes.measure};
    return {
      message: text.saved,
      detail:
        latest &&
        text.latestPrice(formatShelfPrice(latest.pricePerUnit, savedProduct)),
    };
  };
  return (
    <FormPage
      title={text.title}
      subtitle={product.name}
      form={form}
      submitLabel={text.save}
      onSubmit={saveProduct}>
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
      />
      {sizeUnit.value !== null && (
        <FieldFrame label={text.measure}>
          <ChipGroup
            label={text.measure}
            options={UNIT_OPTIONS}
            value={sizeUnit.value}
            onChange={sizeUnit.onChange}
          />
        </FieldFrame>
      )}
      {sizeUnit.value !== null && sizeUnit.value !== 'pcs' && (
        <TextField
          control={control}
          name="size"
          label={text.packSize(text.sizeUnits[sizeUnit.value])}
          hint={text.packSizeHint}
          inputMode="decimal"
        />
      )}
      <CategoryField control={control} name="categoryId" type="expense" />
    </FormPage>
  );
};
