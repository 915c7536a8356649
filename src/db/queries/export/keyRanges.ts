import type {Database, SqlValue} from '@interfaces/database';
import type {ProgressListener} from '@interfaces/progress';
import {queryFirstRow, queryValue} from '../../sql';

/** Rows with a key above the first value, up to and including the second. */
export type KeyRange = [SqlValue, SqlValue];

export interface KeyRangeSource {
  table: string;
  /** An indexed column of days or of positive integers. */
  keyColumn: string;
  condition?: string;
}

const ROWS_PER_RANGE = 200;
// In SQLite, the integer 0 sorts before every day and every id.
const INITIAL_KEY = 0;

/** Splits a table into small ranges, keeping rows with the same key together. */
export const forEachKeyRange = async (
  database: Database,
  {table, keyColumn, condition = '1'}: KeyRangeSource,
  onRange: (range: KeyRange) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> => {
  const source = `FROM ${table} WHERE ${condition}`;
  const totalCount = await queryValue<number>(
    database,
    `SELECT COUNT(*) AS value ${source}`,
  );
  const queryNextRange = async (previousKey: SqlValue) => {
    const row = await queryFirstRow<{lastKey: SqlValue; rowCount: number}>(
      database,
      `SELECT MAX(${keyColumn}) AS lastKey, COUNT(*) AS rowCount
      FROM (SELECT ${keyColumn} ${source} AND ${keyColumn} > ?
        ORDER BY ${keyColumn} LIMIT ${ROWS_PER_RANGE})`,
      [previousKey],
    );
    return {...row!, previousKey};
  };

  let visitedCount = 0;
  let range = await queryNextRange(INITIAL_KEY);
  while (range.rowCount > 0) {
    await onRange([range.previousKey, range.lastKey]);
    visitedCount += range.rowCount;
    onProgress?.(visitedCount / totalCount!);
    range = await queryNextRange(range.lastKey);
  }
};
