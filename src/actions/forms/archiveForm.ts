import {z} from 'zod';
import {getAccount, type Account} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {createAmountField, hiddenAmountField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface ArchiveFormValues {
  accountId: string;
  /** The date of the closing entry: on or after the account's last line. */
  date: string;
  /** Whether the remainder moved to, or was paid from, `otherAccountId`. */
  isMoved: boolean;
  otherAccountId: string;
  /** Read only when the other account has another currency. */
  otherAmount: string;
  /** Whether the other account's update on `date` already includes the remainder. */
  isInBalance: boolean;
  /** Read only for money that was spent. */
  isOneOff: boolean;
}

export interface ArchiveRequest {
  accountId: string;
  /** Brings the account to zero. Null if it is at zero already. */
  closingEntry: Entry | null;
}

const createWriteOff = (
  {id: accountId, balance}: Account,
  {date, isOneOff}: ArchiveFormValues,
): Entry =>
  isOneOff && balance > 0
    ? {kind: 'expense', accountId, amount: balance, date, isOneOff}
    : {kind: 'balance', accountId, balance: 0, date};

const createSettlement = (
  {id, balance, currency, loan}: Account,
  otherAccount: Account,
  otherAmount: number,
  {date, isInBalance}: ArchiveFormValues,
): Entry => {
  if (balance > 0) {
    return {
      kind: 'transfer',
      accountId: id,
      amount: balance,
      targetAccountId: otherAccount.id,
      targetAmount: otherAmount,
      date,
      isInBalance,
    };
  }
  const repayment = {
    accountId: otherAccount.id,
    amount: otherAmount,
    targetAccountId: id,
    targetAmount: -balance,
    date,
    isInBalance,
  };
  return loan
    ? {
        ...repayment,
        kind: 'payment',
        isOneOff: true,
        foreignMoney:
          currency === otherAccount.currency
            ? null
            : {amount: -balance, currency},
      }
    : {...repayment, kind: 'transfer'};
};

export const createArchiveSchema: FormSchemaFactory<
  ArchiveFormValues,
  ArchiveRequest
> = (values, context) => {
  const account = getAccount(context.accounts, values.accountId);
  const otherAccount = getAccount(context.accounts, values.otherAccountId);
  const hasOtherAmount =
    account.balance !== 0 &&
    values.isMoved &&
    otherAccount.currency !== account.currency;
  return z
    .object({
      accountId: z.string(),
      date: z.string(),
      isMoved: z.boolean(),
      otherAccountId: z.string(),
      otherAmount: hasOtherAmount
        ? createAmountField(otherAccount.currency, context)
        : hiddenAmountField,
      isInBalance: z.boolean(),
      isOneOff: z.boolean(),
    })
    .transform(({accountId, isMoved, otherAmount}) => {
      if (account.balance === 0) {
        return {accountId, closingEntry: null};
      }
      const closingEntry = isMoved
        ? createSettlement(
            account,
            otherAccount,
            otherAmount ?? Math.abs(account.balance),
            values,
          )
        : createWriteOff(account, values);
      return {accountId, closingEntry};
    });
};
