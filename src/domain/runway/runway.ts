import {
  countDaysBetween,
  findEarliestDay,
  findLatestDay,
  type Day,
} from '../calendar/day';
import {sumBy} from '../collections';
import {getAmountOwed} from '../ledger/loan';
import {toMajorUnits} from '../money/money';
import {
  getLastUpdateDay,
  getTotalOn,
  type AccountSeries,
} from './accountSeries';
import {
  calculateAccountBurn,
  getBurnWindow,
  isEverydayAccount,
  MIN_HISTORY_DAYS,
  type AccountBurn,
} from './burn';

/** In major units per day. A smaller burn is floating-point residue. */
const BURN_EPSILON = 1e-9;

/** Amounts are unrounded minor units of the home currency. */
export interface RunwayEstimate {
  /** The latest date of any spending or update. */
  activityDay: Day;
  windowDayCount: number;
  burnPerDay: number;
  accountBurns: AccountBurn[];
  unseenSpending: number;
  /** Liquid money less debt due and unseen spending. */
  availableAmount: number;
  /** The runway on `activityDay`. `Infinity` without a positive burn. */
  dayCount: number;
  /** The everyday accounts that lack an update 14 days into the history. */
  provisionalAccountIds: string[];
}

export interface Runway {
  liquidAmount: number;
  debtDueAmount: number;
  /** The earliest opening date. */
  startDay: Day | null;
  /** Null with under 14 days of history. */
  estimate: RunwayEstimate | null;
}

const getFunds = (series: AccountSeries, day: Day) => {
  const {kind, loan} = series.account;
  const {balance} = getTotalOn(series, day);
  const liquid = kind === 'debt' ? Math.max(0, balance) : balance;
  const owed = kind === 'debt' ? getAmountOwed(balance) : 0;
  const due = loan ? Math.min(loan.monthlyPayment, owed) : owed;
  return {
    liquid: series.toHomeAmount(liquid, day),
    due: series.toHomeAmount(due, day),
  };
};

const lacksUsableUpdate = (series: AccountSeries, startDay: Day, day: Day) => {
  const updateDay = getLastUpdateDay(series, day) ?? startDay;
  return (
    isEverydayAccount(series.account, day) &&
    countDaysBetween(startDay, updateDay) < MIN_HISTORY_DAYS
  );
};

export const countRunwayDays = (
  availableAmount: number,
  burnPerDay: number,
): number => {
  if (availableAmount <= 0) {
    return 0;
  }
  return burnPerDay > 0 ? availableAmount / burnPerDay : Infinity;
};

/** Calculates the runway from the entries dated up to `day`. */
export const calculateRunway = (
  allSeries: readonly AccountSeries[],
  homeCurrency: string,
  day: Day,
): Runway => {
  const openSeries = allSeries.filter(({account}) => account.openingDay <= day);
  const funds = openSeries.map(series => getFunds(series, day));
  const liquidAmount = sumBy(funds, ({liquid}) => liquid);
  const debtDueAmount = sumBy(funds, ({due}) => due);

  const spendingSeries = openSeries.filter(({account}) => !account.loan);
  const startDay = findEarliestDay(
    spendingSeries.map(({account}) => account.openingDay),
  );
  const activityDay = findLatestDay(
    spendingSeries.flatMap(series => [
      getTotalOn(series, day).lastSpendingDay,
      getLastUpdateDay(series, day),
    ]),
  );
  if (
    startDay === null ||
    activityDay === null ||
    countDaysBetween(startDay, activityDay) < MIN_HISTORY_DAYS
  ) {
    return {liquidAmount, debtDueAmount, startDay, estimate: null};
  }

  const activityWindow = getBurnWindow(startDay, activityDay);
  const accountBurns = spendingSeries.map(series =>
    calculateAccountBurn(series, {
      startDay,
      activityWindow,
      evaluationDay: day,
    }),
  );
  const totalBurn = sumBy(accountBurns, burn => burn.burnPerDay);
  const isNegligible =
    Math.abs(toMajorUnits(totalBurn, homeCurrency)) < BURN_EPSILON;
  const burnPerDay = isNegligible ? 0 : totalBurn;
  const unseenSpending = sumBy(accountBurns, burn => burn.unseenSpending);
  const availableAmount = liquidAmount - debtDueAmount - unseenSpending;
  const estimate = {
    activityDay,
    windowDayCount: activityWindow.dayCount,
    burnPerDay,
    accountBurns,
    unseenSpending,
    availableAmount,
    dayCount: countRunwayDays(availableAmount, burnPerDay),
    provisionalAccountIds: spendingSeries
      .filter(series => lacksUsableUpdate(series, startDay, day))
      .map(({account}) => account.id),
  };
  return {liquidAmount, debtDueAmount, startDay, estimate};
};
