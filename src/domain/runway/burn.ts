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

/** The days (`afterDay`, `endDay`], whose spending is divided by `dayCount`. */
export interface BurnWindow {
  afterDay: Day;
  endDay: Day;
  dayCount: number;
}

export interface BurnPeriod {
  /** The earliest opening date. */
  startDay: Day;
  /** Ends on the latest date of any spending or update. */
  activityWindow: BurnWindow;
  evaluationDay: Day;
}

/** Cash, bank and card accounts lose money between updates; others do not. */
export const isEverydayAccount = (account: Account, day: Day): boolean =>
  account.kind !== 'savings' &&
  account.kind !== 'crypto' &&
  account.loan === null &&
  (account.archivedDay === null || account.archivedDay > day);

export const getBurnWindow = (startDay: Day, endDay: Day): BurnWindow => {
  const historyDayCount = countDaysBetween(startDay, endDay);
  // Spending dated `startDay` counts on the day after it.
  const spanDayCount =
    historyDayCount === BURN_WINDOW_DAYS
      ? BURN_WINDOW_DAYS + 1
      : BURN_WINDOW_DAYS;
  return {
    afterDay: addDays(endDay, -spanDayCount),
    endDay,
    dayCount: Math.min(
      BURN_WINDOW_DAYS,
      Math.max(MIN_HISTORY_DAYS, historyDayCount),
    ),
  };
};

const getAverageSpending = (
  series: AccountSeries,
  {afterDay, endDay, dayCount}: BurnWindow,
) => sumSpending(series, afterDay, endDay) / dayCount;

export const calculateAccountBurn = (
  series: AccountSeries,
  {startDay, activityWindow, evaluationDay}: BurnPeriod,
): AccountBurn => {
  const accountId = series.account.id;
  const activityDay = activityWindow.endDay;
  const average = getAverageSpending(series, activityWindow);
  const updateDay = getLastUpdateDay(series, activityDay);
  if (updateDay === null || !isEverydayAccount(series.account, evaluationDay)) {
    return {accountId, burnPerDay: average, unseenSpending: 0};
  }
  const pace = getAverageSpending(series, getBurnWindow(startDay, updateDay));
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
