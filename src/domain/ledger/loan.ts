import {addMonths, findLatestDay, type Day} from '../calendar/day';
import {roundAmount} from '../money/money';
import type {LoanAccount} from './account';

export type LoanState = Pick<LoanAccount, 'balance' | 'loan'>;

export type Payoff =
  | {status: 'scheduled'; paymentCount: number; totalInterest: number}
  | {status: 'never' | 'beyondHorizon'};

const MAX_PAYMENT_COUNT = 1200;

export const getAmountOwed = (balance: number): number => Math.max(0, -balance);

export const getMonthlyInterest = ({balance, loan}: LoanState): number =>
  roundAmount((getAmountOwed(balance) * loan.apr) / 100 / 12);

/** Returns the monthly payment, or 0 once nothing is owed. */
export const getMonthlyService = ({balance, loan}: LoanState): number =>
  balance < 0 ? loan.monthlyPayment : 0;

/** Returns the monthly payment, or the smaller amount that clears the loan. */
export const getDefaultPayment = (state: LoanState): number =>
  Math.min(
    state.loan.monthlyPayment,
    getAmountOwed(state.balance) + getMonthlyInterest(state),
  );

export const getDefaultInterest = (
  state: LoanState,
  paymentAmount: number,
): number => Math.min(getMonthlyInterest(state), paymentAmount);

/**
 * Steps through the payments instead of using the annuity formula, so that each
 * month's interest is rounded as in a recorded payment.
 */
export const calculatePayoff = ({balance, loan}: LoanState): Payoff => {
  const state = {balance, loan};
  let paymentCount = 0;
  let totalInterest = 0;
  while (state.balance < 0) {
    const interest = getMonthlyInterest(state);
    if (loan.monthlyPayment <= interest) {
      return {status: 'never'};
    }
    if (paymentCount === MAX_PAYMENT_COUNT) {
      return {status: 'beyondHorizon'};
    }
    state.balance += loan.monthlyPayment - interest;
    paymentCount += 1;
    totalInterest += interest;
  }
  return {status: 'scheduled', paymentCount, totalInterest};
};

/**
 * Returns the day of the last of `paymentCount` monthly payments. The first is
 * a month after `lastPaymentDay` (today, if null), and never before today.
 */
export const getPayoffDay = (
  paymentCount: number,
  lastPaymentDay: Day | null,
  today: Day,
): Day =>
  findLatestDay([
    addMonths(lastPaymentDay ?? today, paymentCount),
    addMonths(today, paymentCount - 1),
  ])!;
