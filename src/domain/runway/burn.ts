import {addDays, countDaysBetween, type Day} from '../calendar/day';
import type {Account} from '../ledger/account';
import {
  getLastUpdateDay,
  getTotalOn,
  sumSpending,
  type AccountSeries,
} from './accountSeries';

export const BURN_WINDOW_DAYS = 90;
export const MIN_HISTORY_DAYS = 14;

export interface AccountBurn {
  accountId: string;
  burnPerDay: number;
  /** What the account has probably lost since its last update. */
  unseenSpending: number;
}

export interface BurnPeriod {
  /** The earliest opening date. */
  startDay: Day;
  /** The latest date of any spending or update. */
  activityDay: Day;
  evaluationDay: Day;
}

/** Cash, bank and card accounts lose money between updates; others do not. */
export const isEverydayAccount = (account: Account, day: Day): boolean =>
  account.kind !== 'savings' &&
  account.kind !== 'crypto' &&
  account.loan === null &&
  (account.archivedDay === null || account.archivedDay > day);

export const countWindowDays = (startDay: Day, endDay: Day): number =>
  Math.min(
    BURN_WINDOW_DAYS,
    Math.max(MIN_HISTORY_DAYS, countDaysBetween(startDay, endDay)),
  );

const getAverageSpending = (
  series: AccountSeries,
  startDay: Day,
  endDay: Day,
) => {
  const dayBeforeWindow = addDays(endDay, -BURN_WINDOW_DAYS);
  // Spending dated `startDay` counts on the day after it.
  const afterDay =
    dayBeforeWindow === startDay ? addDays(startDay, -1) : dayBeforeWindow;
  return (
    sumSpending(series, afterDay, endDay) / countWindowDays(startDay, endDay)
  );
};

export const calculateAccountBurn = (
  series: AccountSeries,
  {startDay, activityDay, evaluationDay}: BurnPeriod,
): AccountBurn => {
  const accountId = series.account.id;
  const average = getAverageSpending(series, startDay, activityDay);
  const updateDay = getLastUpdateDay(series, activityDay);
  if (updateDay === null || !isEverydayAccount(series.account, evaluationDay)) {
    return {accountId, burnPerDay: average, unseenSpending: 0};
  }
  const pace = getAverageSpending(series, startDay, updateDay);
  const expectedSpending = pace * countDaysBetween(updateDay, activityDay);
  const loggedSpending =
    getTotalOn(series, activityDay).expenses -
    getTotalOn(series, updateDay).expenses;
  return {
    accountId,
    burnPerDay: Math.max(average, pace),
    unseenSpending: Math.max(0, expectedSpending - loggedSpending),
  };
};
