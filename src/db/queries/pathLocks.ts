import type {Day} from '@domain/calendar/day';
import type {StepLock} from '@domain/habit/pathSteps';
import {getPeriodStartDay} from '@domain/prices/period';
import type {CurrentRunway} from '@domain/runway/countdown';
import type {Settings} from '@domain/settings/settings';
import type {Database, SqlValue} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryLatestSpendingMonth} from './monthBreakdown';
import {PERIOD_PURCHASES} from './prices/products';
import {queryUnexplainedUpdates} from './unexplainedUpdates';

/** Holds only primitives, so that an unrelated change does not rerun the checks. */
export const createLockContext = (state: {
  runway: CurrentRunway;
  settings: Settings;
  today: Day;
}) => ({
  today: state.today,
  homeCurrency: state.settings.homeCurrency,
  hasPositiveBurn: (state.runway.estimate?.burnPerDay ?? 0) > 0,
});

type LockContext = ReturnType<typeof createLockContext>;
type UnlockCheck = (
  database: Database,
  context: LockContext,
) => Promise<boolean>;

const queryExists = async (
  database: Database,
  sql: string,
  params?: SqlValue[],
) =>
  (await queryValue(database, `SELECT EXISTS (${sql}) AS value`, params)) === 1;

const UNLOCK_CHECKS: Record<StepLock, UnlockCheck> = {
  naming: async (database, {homeCurrency}) => {
    const {flows} = await queryUnexplainedUpdates(
      database,
      undefined,
      homeCurrency,
    );
    return flows.some(({amount}) => amount > 0);
  },
  spending: async database =>
    (await queryLatestSpendingMonth(database)) !== null,
  priceInDays: async (_, {hasPositiveBurn}) => hasPositiveBurn,
  // The screen opens with two balances, but has no line without a finite runway.
  trend: async (_, {hasPositiveBurn}) => hasPositiveBurn,
  warranty: database =>
    queryExists(database, "SELECT 1 FROM receipts WHERE status <> 'draft'"),
  shops: (database, {today}) =>
    queryExists(
      database,
      `SELECT 1 FROM ${PERIOD_PURCHASES}
      GROUP BY products.id HAVING MIN(shopId) <> MAX(shopId)`,
      [getPeriodStartDay('year', today)],
    ),
};

/** Returns those of `locks` whose data is still missing. */
export const queryActiveLocks = async (
  database: Database,
  locks: readonly StepLock[],
  context: LockContext,
): Promise<StepLock[]> => {
  const unlockResults = await Promise.all(
    locks.map(lock => UNLOCK_CHECKS[lock](database, context)),
  );
  return locks.filter((_, index) => !unlockResults[index]);
};
