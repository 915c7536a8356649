import {z} from 'zod';
import {getAccount} from '@domain/ledger/account';
import type {FlowEntry} from '@domain/ledger/entry';
import {
  createAmountField,
  createDateField,
  currencyField,
  hiddenAmountField,
  noteField,
  optionalNameField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface FlowFormValues {
  kind: FlowEntry['kind'];
  accountId: string;
  amount: string;
  currency: string;
  /** Read only when `currency` is not the account's. */
  accountAmount: string;
  date: string;
  source: string;
  categoryId: string | null;
  note: string;
  isOneOff: boolean;
  isInBalance: boolean;
  receiptId: string | null;
}

export const createFlowSchema: FormSchemaFactory<FlowFormValues, FlowEntry> = (
  values,
  context,
) => {
  const account = getAccount(context.accounts, values.accountId);
  return z
    .object({
      kind: z.enum(['income', 'expense', 'refund']),
      accountId: z.string(),
      amount: createAmountField(values.currency, context),
      currency: currencyField,
      accountAmount:
        values.currency === account.currency
          ? hiddenAmountField
          : createAmountField(account.currency, context),
      date: createDateField(context),
      source: optionalNameField,
      categoryId: z.string().nullable(),
      note: noteField,
      isOneOff: z.boolean(),
      isInBalance: z.boolean(),
      receiptId: z.string().nullable(),
    })
    .transform(({amount, currency, accountAmount, ...fields}) => ({
      ...fields,
      amount: accountAmount ?? amount,
      foreignMoney: accountAmount === null ? null : {amount, currency},
    }));
};
