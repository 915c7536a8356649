import type {Day} from '@domain/calendar/day';
import {
  calculateScanStreak,
  calculateStreak,
  type Streak,
} from '@domain/habit/streak';
import type {Cadence} from '@domain/settings/settings';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';

const SAVED_RECEIPTS_SQL = `FROM receipts
  WHERE status IN ('pending', 'unresolved', 'saved')`;

/** Returns the `day` column of `daysSql` as ascending day indexes. */
const queryDayIndexes = async (database: Database, daysSql: string) => {
  // One joined value crosses the native bridge faster than thousands of rows.
  const joinedIndexes = await queryValue<string>(
    database,
    `SELECT group_concat(strftime('%s', day) / 86400) AS value FROM (${daysSql})`,
  );
  return (joinedIndexes?.split(',') ?? [])
    .map(Number)
    .sort((left, right) => left - right);
};

export const queryStreak = async (
  database: Database,
  cadence: Cadence,
  today: Day,
): Promise<Streak> => {
  const keptDayIndexes = await queryDayIndexes(
    database,
    `SELECT DISTINCT createdDay AS day FROM transactions
    WHERE kind IN ('balance', 'income')`,
  );
  return calculateStreak(keptDayIndexes, cadence, today);
};

export const queryScanStreak = async (
  database: Database,
  today: Day,
): Promise<Streak> => {
  const savedDayIndexes = await queryDayIndexes(
    database,
    `SELECT DISTINCT savedDay AS day ${SAVED_RECEIPTS_SQL}`,
  );
  return calculateScanStreak(savedDayIndexes, today);
};
