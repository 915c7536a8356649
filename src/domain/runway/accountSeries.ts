import {toDayIndex, type Day} from '../calendar/day';
import {findLastIndexByDate, sumBy} from '../collections';
import type {Account} from '../ledger/account';
import type {AccountHistory} from './accountHistory';

/** Converts an amount of the account's currency at the rate of `day`. */
type ToHomeAmount = (amount: number, day: Day) => number;

/** Running totals at the end of `date`. */
interface CumulativeTotal {
  date: Day;
  /** In the account's currency; the other amounts are in the home currency. */
  balance: number;
  expenses: number;
  refunds: number;
  lastSpendingDay: Day | null;
}

/** An update's fall, spread evenly over the day indexes (start, end]. */
interface UpdateInterval {
  date: Day;
  startIndex: number;
  endIndex: number;
  spending: number;
  effectiveAt: number;
}

/** An account's history, indexed for evaluation on any day that it covers. */
export interface AccountSeries {
  account: Account;
  toHomeAmount: ToHomeAmount;
  totals: CumulativeTotal[];
  /** Excludes updates dated on the opening day. */
  updates: UpdateInterval[];
}

const accumulateTotals = (
  {account, dailyTotals}: AccountHistory,
  toHomeAmount: ToHomeAmount,
) => {
  let balance = account.balance - sumBy(dailyTotals, total => total.netAmount);
  let expenses = 0;
  let refunds = 0;
  let lastSpendingDay: Day | null = null;
  // The empty date sorts before every day, so a lookup always finds a total.
  const totals: CumulativeTotal[] = [
    {date: '', balance, expenses, refunds, lastSpendingDay},
  ];
  for (const total of dailyTotals) {
    const {date} = total;
    balance += total.netAmount;
    if (total.spendingCount > 0) {
      const rate = toHomeAmount(1, date);
      expenses += total.expenseAmount * rate;
      refunds += total.refundAmount * rate;
      lastSpendingDay = date;
    }
    totals.push({date, balance, expenses, refunds, lastSpendingDay});
  }
  return totals;
};

const listUpdateIntervals = (
  {statements}: AccountHistory,
  toHomeAmount: ToHomeAmount,
) => {
  const intervals: UpdateInterval[] = [];
  let earlierDay: Day | null = null;
  let currentDay: Day | null = null;
  for (const {date, difference, oneOffAmount, effectiveAt} of statements) {
    if (date !== currentDay) {
      earlierDay = currentDay;
      currentDay = date;
    }
    if (earlierDay !== null) {
      intervals.push({
        date,
        startIndex: toDayIndex(earlierDay),
        endIndex: toDayIndex(date),
        spending: toHomeAmount(-difference - oneOffAmount, date),
        effectiveAt,
      });
    }
  }
  return intervals;
};

export const createAccountSeries = (
  history: AccountHistory,
  toHomeAmount: ToHomeAmount,
): AccountSeries => ({
  account: history.account,
  toHomeAmount,
  totals: accumulateTotals(history, toHomeAmount),
  updates: listUpdateIntervals(history, toHomeAmount),
});

export const getTotalOn = (
  {totals}: AccountSeries,
  day: Day,
): CumulativeTotal => totals[findLastIndexByDate(totals, day)]!;

export const getLastUpdateDay = (
  {updates}: AccountSeries,
  day: Day,
): Day | null => updates[findLastIndexByDate(updates, day)]?.date ?? null;

/** Sums the spending in (`afterDay`, `endDay`] from entries dated up to `endDay`. */
export const sumSpending = (
  series: AccountSeries,
  afterDay: Day,
  endDay: Day,
): number => {
  const start = getTotalOn(series, afterDay);
  const end = getTotalOn(series, endDay);
  const afterIndex = toDayIndex(afterDay);
  const overlappingUpdates = series.updates.slice(
    findLastIndexByDate(series.updates, afterDay) + 1,
    findLastIndexByDate(series.updates, endDay) + 1,
  );
  const reconciledSpending = sumBy(
    overlappingUpdates,
    ({startIndex, endIndex, spending}) =>
      (spending * (endIndex - Math.max(startIndex, afterIndex))) /
      (endIndex - startIndex),
  );
  const expenses = end.expenses - start.expenses;
  const refunds = end.refunds - start.refunds;
  return expenses - refunds + reconciledSpending;
};
