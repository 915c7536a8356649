import {
  addDays,
  findEarliestDay,
  getEndOfDay,
  type Day,
} from '@domain/calendar/day';
import {isActive, type Account} from '@domain/ledger/account';
import type {LedgerPlan} from '@domain/ledger/planning/planChanges';
import {MAX_DAY} from '@domain/limits';
import {canConvert, type Converter} from '@domain/money/rates';
import {applyPlanToHistory} from '@domain/runway/accountHistory';
import {
  createAccountSeries,
  type AccountSeries,
} from '@domain/runway/accountSeries';
import type {CurrentRunway} from '@domain/runway/countdown';
import {calculateRunway} from '@domain/runway/runway';
import type {Database} from '@interfaces/database';
import {queryAccountHistories} from './accountHistories';
import {queryConverter} from './rates';

export interface RunwayInput {
  accounts: readonly Account[];
  homeCurrency: string;
  /** Uses the latest rates, and determines which accounts have a rate. */
  converter: Converter;
  /** Uncommitted changes to include. */
  plan?: LedgerPlan;
}

const hasRate = (account: Account, {converter, homeCurrency}: RunwayInput) =>
  canConvert(converter, account.currency, homeCurrency);

/** Returns the input of `calculateRunway` for the days from `firstDay` to `lastDay`. */
export const queryRunwaySeries = async (
  database: Database,
  input: RunwayInput,
  firstDay: Day,
  lastDay: Day = MAX_DAY,
): Promise<AccountSeries[]> => {
  const {homeCurrency, plan} = input;
  const accounts = input.accounts.filter(
    account => account.isInRunway && hasRate(account, input),
  );
  const storedHistories = await queryAccountHistories(
    database,
    accounts,
    firstDay,
    lastDay,
  );
  const histories = plan
    ? storedHistories.map(history => applyPlanToHistory(history, plan))
    : storedHistories;
  const firstDays = histories.map(({dailyTotals}) => dailyTotals[0]?.date);
  const {convertMoney} = await queryConverter(
    database,
    [homeCurrency, ...accounts.map(({currency}) => currency)],
    findEarliestDay([firstDay, ...firstDays])!,
    lastDay,
  );
  return histories.map(history => {
    const {currency} = history.account;
    return createAccountSeries(history, (amount, day) =>
      currency === homeCurrency
        ? amount
        : convertMoney({amount, currency}, homeCurrency, day)!,
    );
  });
};

const queryFirstSpendingTime = async (
  database: Database,
  allSeries: AccountSeries[],
  day: Day,
  plan: LedgerPlan | undefined,
) => {
  const storedSpending = await database.query<{
    accountId: string | null;
    effectiveAt: number;
  }>(
    `SELECT accountId, effectiveAt FROM active_transactions
    WHERE date = ? AND kind IN ('expense', 'refund', 'payment') AND NOT isOneOff`,
    [day],
  );
  const plannedSpending = (plan?.transactions ?? [])
    .filter(({date, lines}) => date === day && lines[0].spendingSign > 0)
    .map(({lines, effectiveAt}) => ({...lines[0], effectiveAt}));
  return Math.min(
    ...[...storedSpending, ...plannedSpending]
      .filter(({accountId}) =>
        allSeries.some(({account}) => account.id === accountId),
      )
      .map(({effectiveAt}) => effectiveAt),
  );
};

const queryCountdownStart = async (
  database: Database,
  allSeries: AccountSeries[],
  activityDay: Day,
  plan: LedgerPlan | undefined,
) => {
  const updateTimes = allSeries
    .filter(({account}) => !account.loan)
    .flatMap(({updates}) => updates.filter(({date}) => date === activityDay))
    .map(({effectiveAt}) => effectiveAt);
  const activityTime =
    updateTimes.length > 0
      ? Math.max(...updateTimes)
      : await queryFirstSpendingTime(database, allSeries, activityDay, plan);
  return Math.min(activityTime, getEndOfDay(activityDay));
};

/** Calculates the runway over every entry, including those dated tomorrow. */
export const queryCurrentRunway = async (
  database: Database,
  input: RunwayInput,
  today: Day,
): Promise<CurrentRunway> => {
  const {accounts, homeCurrency, plan} = input;
  // A planned reversal can move the last activity to before its own date.
  const daysBeforePlan = (plan?.transactions ?? []).map(({date}) =>
    addDays(date, -1),
  );
  const firstDay = findEarliestDay([today, ...daysBeforePlan])!;
  const allSeries = await queryRunwaySeries(database, input, firstDay);
  const {estimate, ...runway} = calculateRunway(
    allSeries,
    homeCurrency,
    MAX_DAY,
  );
  return {
    ...runway,
    estimate: estimate && {
      ...estimate,
      startedAt: await queryCountdownStart(
        database,
        allSeries,
        estimate.activityDay,
        plan,
      ),
    },
    unratedAccountIds: accounts
      .filter(account => isActive(account) && !hasRate(account, input))
      .map(({id}) => id),
  };
};
