import {z} from 'zod';
import {strings} from '@constants/languages';
import type {NamedPart} from '@domain/ledger/transaction';
import {createAmountField, noteField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface NamedPartFormValues {
  transactionId: number;
  /** The currency of the updated account. */
  currency: string;
  amount: string;
  categoryId: string | null;
  note: string;
  isOneOff: boolean;
}

export const createNamedPartSchema: FormSchemaFactory<
  NamedPartFormValues,
  Omit<NamedPart, 'id'>
> = (values, context) =>
  z
    .object({
      transactionId: z.number(),
      currency: z.string(),
      amount: createAmountField(values.currency, context),
      categoryId: z
        .string()
        .nullable()
        .pipe(z.string(strings.validation.missingCategory)),
      note: noteField,
      isOneOff: z.boolean(),
    })
    .transform(({transactionId, amount, categoryId, note, isOneOff}) => ({
      transactionId,
      amount,
      categoryId,
      note,
      isOneOff,
    }));
