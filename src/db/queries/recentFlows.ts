import {groupBy} from '@domain/collections';
import type {CategoryType} from '@domain/ledger/category';
import type {Database} from '@interfaces/database';

export interface RecentSource {
  source: string;
  normalizedSource: string;
}

/** Each list is without repeats, the most recently used first. */
export interface RecentFlows {
  accountIds: string[];
  sources: RecentSource[];
}

const RECENT_ENTRY_COUNT = 300;

export const queryRecentFlows = async (
  database: Database,
  kind: CategoryType,
): Promise<RecentFlows> => {
  const rows = await database.query<RecentSource & {accountId: string}>(
    `SELECT accountId, source, normalizedSource FROM active_transactions
    WHERE kind = ? ORDER BY createdDay DESC, id DESC LIMIT ${RECENT_ENTRY_COUNT}`,
    [kind],
  );
  const rowsBySource = groupBy(
    rows.filter(row => row.normalizedSource !== ''),
    row => row.normalizedSource,
  );
  return {
    accountIds: [...new Set(rows.map(({accountId}) => accountId))],
    sources: [...rowsBySource].map(([normalizedSource, [latestRow]]) => ({
      source: latestRow!.source,
      normalizedSource,
    })),
  };
};
