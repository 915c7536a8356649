import type {Money} from '../money/money';
import {parseMoney, type DecimalMark} from '../money/parseAmount';
import {negateIfDebt, type Account} from './account';

/** Returns a ledger `balance` as the user states it: for a debt, what is owed. */
export const toStatedMoney = (
  {kind, currency}: Account,
  balance: number,
): Money => ({amount: negateIfDebt(kind, balance), currency});

/**
 * Returns the reconciliation that a typed balance would get after a typed income,
 * while the form is still being edited. Null if the balance does not parse.
 */
export const getTypedDifference = (
  {kind, currency}: Account,
  bookBalance: number,
  texts: {balance: string; income: string},
  decimalMark: DecimalMark,
): number | null => {
  const balance = parseMoney(texts.balance, currency, decimalMark);
  const income = parseMoney(texts.income, currency, decimalMark);
  const incomeAmount = income.isValid ? income.amount : 0;
  return balance.isValid
    ? negateIfDebt(kind, balance.amount) - bookBalance - incomeAmount
    : null;
};
