import {z} from 'zod';
import {strings} from '@constants/languages';
import {isValidDay, type Day} from '@domain/calendar/day';
import type {Money} from '@domain/money/money';
import {findReceiptLink} from '@domain/receipts/link';
import type {ReceiptDetails} from '@domain/receipts/receipt';
import {
  createAmountField,
  createDateField,
  currencyField,
  nameField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

type TextValues<Output> = Record<keyof Output, string>;
type TextFormSchemaFactory<Output> = FormSchemaFactory<
  TextValues<Output>,
  Output
>;

export const createReceiptDetailsSchema: TextFormSchemaFactory<
  ReceiptDetails
> = (values, context) =>
  z.object({
    total: createAmountField(values.currency, context),
    currency: currencyField,
    shopName: nameField,
    date: createDateField(context),
  });

export const createWarrantySchema: TextFormSchemaFactory<{
  purchaseDay: Day;
  warrantyUntil: Day;
}> = ({purchaseDay}) =>
  z.object({
    purchaseDay: z.string(),
    warrantyUntil: z
      .string()
      .refine(isValidDay, strings.validation.invalidDate)
      .refine(day => day > purchaseDay, strings.receipts.warranty.tooEarly),
  });

export const createPaidAmountSchema: TextFormSchemaFactory<Money> = (
  values,
  context,
) =>
  z.object({
    amount: createAmountField(values.currency, context),
    currency: currencyField,
  });

export const createShopNameSchema: TextFormSchemaFactory<{name: string}> = () =>
  z.object({name: nameField});

export const createPastedLinkSchema: TextFormSchemaFactory<{
  text: string;
}> = () =>
  z.object({
    text: z
      .string()
      .refine(
        text => findReceiptLink(text).status !== 'notReceipt',
        strings.scan.paste.noLink,
      ),
  });
