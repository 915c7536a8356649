import {z} from 'zod';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import {toMajorUnits} from '@domain/money/money';
import {parseAmount} from '@domain/money/parseAmount';
import type {Product} from '@domain/prices/product';
import {unitSchema} from '@domain/receipts/resolvedReceipt';
import {
  createAmountField,
  createDateField,
  currencyField,
  hiddenAmountField,
  nameField,
  optionalNameField,
} from './fields';
import type {FormContext, FormSchemaFactory} from './formSchema';

export const SIZE_UNITS = ['pcs', 'g', 'kg', 'ml', 'l'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

export interface ProductFormValues {
  name: string;
  /** Null for a product sold loose, whose size cannot be edited. */
  sizeUnit: SizeUnit | null;
  size: string;
  categoryId: string | null;
}

export type ProductEdit = Pick<Product, 'name' | 'categoryId'> & {
  measure: Pick<Product, 'unit' | 'packSize'> | null;
};

const PRODUCT_UNITS = {pcs: 'pcs', g: 'kg', kg: 'kg', ml: 'l', l: 'l'} as const;
/** Sizes are parsed as whole tenths of a gram or millilitre. */
const SIZE_SCALE = 10_000;
const MAX_PACK_SIZE = 1000;
const {errors} = strings.products;

const createSizeField = (sizeUnit: SizeUnit, {decimalMark}: FormContext) =>
  z
    .string()
    .transform(text => {
      const decimals = sizeUnit === 'g' || sizeUnit === 'ml' ? 1 : 4;
      const parsedSize = parseAmount(text, decimals, decimalMark);
      return parsedSize.isValid ? parsedSize.amount / SIZE_SCALE : null;
    })
    .pipe(
      z
        .number(errors.packSize)
        .positive(errors.packSize)
        .max(MAX_PACK_SIZE, errors.packTooLarge),
    );

export const createProductSchema: FormSchemaFactory<
  ProductFormValues,
  ProductEdit
> = ({sizeUnit}, context) =>
  z
    .object({
      name: nameField,
      sizeUnit: z.enum(SIZE_UNITS).nullable(),
      size:
        sizeUnit === null || sizeUnit === 'pcs'
          ? hiddenAmountField
          : createSizeField(sizeUnit, context),
      categoryId: z.string().nullable(),
    })
    .transform(({name, categoryId, size}) => ({
      name,
      categoryId,
      measure: sizeUnit && {unit: PRODUCT_UNITS[sizeUnit], packSize: size},
    }));

export type NewProduct = Pick<Product, 'name' | 'unit' | 'currency'>;

export const createNewProductSchema: FormSchemaFactory<
  NewProduct,
  NewProduct
> = () =>
  z.object({name: nameField, unit: unitSchema, currency: currencyField});

export interface ManualPriceFormValues {
  currency: string;
  price: string;
  /** How many kilograms, litres or pieces `price` pays for. */
  quantity: number;
  date: Day;
  shopName: string;
}

export interface ManualPriceInput {
  pricePerUnit: number;
  date: Day;
  /** Empty for no shop. */
  shopName: string;
}

export const createManualPriceSchema: FormSchemaFactory<
  ManualPriceFormValues,
  ManualPriceInput
> = ({currency}, context) =>
  z
    .object({
      currency: currencyField,
      price: createAmountField(currency, context),
      quantity: z.number().positive(),
      date: createDateField(context),
      shopName: optionalNameField,
    })
    .transform(({price, quantity, date, shopName}) => ({
      pricePerUnit: toMajorUnits(price, currency) / quantity,
      date,
      shopName,
    }));
