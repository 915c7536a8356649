import {z} from 'zod';
import type {Money} from '@domain/money/money';
import {createAmountField, currencyField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface PurchaseFormValues {
  amount: string;
  currency: string;
}

/** Accepts zero, because the form validates "0" on the way to "0.50". */
export const createPurchaseSchema: FormSchemaFactory<
  PurchaseFormValues,
  Money
> = (values, context) =>
  z.object({
    amount: createAmountField(values.currency, context, 'nonNegative'),
    currency: currencyField,
  });
