import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';

/** Returns when the last entry or receipt was made, or 0 if there is none. */
export const queryLastSaveTime = async (database: Database): Promise<number> =>
  (await queryValue<number>(
    database,
    `SELECT MAX(createdAt) AS value FROM (
      SELECT createdAt FROM transactions WHERE id = (SELECT MAX(id) FROM transactions)
      UNION ALL
      SELECT createdAt FROM receipts WHERE rowid = (SELECT MAX(rowid) FROM receipts))`,
  )) ?? 0;
