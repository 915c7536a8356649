import {roundAmount} from '../money/money';
import type {LoanAccount} from './account';

export const getAmountOwed = (balance: number): number => Math.max(0, -balance);

export const getMonthlyInterest = ({balance, loan}: LoanAccount): number =>
  roundAmount((getAmountOwed(balance) * loan.apr) / 100 / 12);

export const getDefaultInterest = (
  account: LoanAccount,
  paymentAmount: number,
): number => Math.min(getMonthlyInterest(account), paymentAmount);
