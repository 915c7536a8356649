import {z} from 'zod';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import type {TransferEntry} from '@domain/ledger/entry';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
import {
  createAmountField,
  createDateField,
  hiddenAmountField,
  noteField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface TransferFormValues {
  accountId: string;
  targetAccountId: string;
  amount: string;
  /** May be empty within one currency, where it then equals `amount`. */
  targetAmount: string;
  date: string;
  note: string;
  isInBalance: boolean;
}

export const createTransferSchema: FormSchemaFactory<
  TransferFormValues,
  TransferEntry
> = (values, context) => {
  const source = getAccount(context.accounts, values.accountId);
  const target = getAccount(context.accounts, values.targetAccountId);
  const isSameAmount =
    source.currency === target.currency && values.targetAmount.trim() === '';
  return z
    .object({
      accountId: z.string(),
      targetAccountId: z
        .string()
        .refine(id => id !== source.id, strings.validation.sameAccount),
      amount: createAmountField(source.currency, context),
      targetAmount: isSameAmount
        ? hiddenAmountField
        : createAmountField(target.currency, context),
      date: createDateField(context),
      note: noteField,
      isInBalance: z.boolean(),
    })
    .transform(fields => ({
      ...fields,
      kind: 'transfer' as const,
      targetAmount: fields.targetAmount ?? fields.amount,
    }));
};

/** Returns the values that would save the transfer again, for a correction. */
export const toTransferFormValues = (
  {lines, date, note}: Transaction,
  decimalMark: DecimalMark,
): TransferFormValues => {
  const sourceLine = lines[0];
  const targetLine = lines[1]!;
  const sentMoney = {...sourceLine, amount: -sourceLine.amount};
  const isForeign = sourceLine.currency !== targetLine.currency;
  return {
    accountId: sourceLine.accountId!,
    targetAccountId: targetLine.accountId!,
    amount: formatAmountInput(sentMoney, decimalMark),
    targetAmount: isForeign ? formatAmountInput(targetLine, decimalMark) : '',
    date,
    note,
    isInBalance: false,
  };
};
