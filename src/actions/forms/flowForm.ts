import {z} from 'zod';
import {getAccount} from '@domain/ledger/account';
import type {FlowEntry} from '@domain/ledger/entry';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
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

const kindField = z.enum(['income', 'expense', 'refund']);

export const createFlowSchema: FormSchemaFactory<FlowFormValues, FlowEntry> = (
  values,
  context,
) => {
  const account = getAccount(context.accounts, values.accountId);
  return z
    .object({
      kind: kindField,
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

/** Returns the values that would save `flow` again, for a correction. */
export const toFlowFormValues = (
  flow: Transaction,
  decimalMark: DecimalMark,
): FlowFormValues => {
  const {foreignMoney, date, source, categoryId, note, isOneOff, receiptId} =
    flow;
  const [line] = flow.lines;
  const accountMoney = {amount: Math.abs(line.amount), currency: line.currency};
  const money = foreignMoney ?? accountMoney;
  return {
    kind: kindField.parse(flow.kind),
    accountId: line.accountId!,
    amount: formatAmountInput(money, decimalMark),
    currency: money.currency,
    accountAmount: foreignMoney
      ? formatAmountInput(accountMoney, decimalMark)
      : '',
    date,
    source,
    categoryId,
    note,
    isOneOff,
    isInBalance: false,
    receiptId,
  };
};
