import type {FeedTable} from './feed';

const HOUR_MS = 3_600_000;
const REFRESH_INTERVAL_MS = HOUR_MS;
const RETRY_INTERVAL_MS = 30_000;
// A daily feed is published a few hours into the day that it states.
const MAX_FEED_AGE_MS = 30 * HOUR_MS;

interface CachedTable extends FeedTable {
  fetchedAtMs: number;
}

interface RatesCacheOptions {
  fetchTable(): Promise<FeedTable>;
  getNowMs(): number;
  onError(error: Error): void;
}

export const createRatesCache = ({
  fetchTable,
  getNowMs,
  onError,
}: RatesCacheOptions) => {
  let table: CachedTable | undefined;
  let pendingRefresh: Promise<void> | undefined;
  let attemptedAtMs = -Infinity;
  let intervalMs = RETRY_INTERVAL_MS;

  const refreshTable = async (): Promise<void> => {
    try {
      const feedTable = await fetchTable();
      const fetchedAtMs = Math.min(
        getNowMs(),
        feedTable.dateMs + MAX_FEED_AGE_MS,
      );
      table = {...feedTable, fetchedAtMs};
      intervalMs = REFRESH_INTERVAL_MS;
    } catch (error) {
      onError(error as Error);
      intervalMs = RETRY_INTERVAL_MS;
    }
    attemptedAtMs = getNowMs();
    pendingRefresh = undefined;
  };

  return {
    /** Returns the last valid table, or undefined if no read has succeeded. */
    getTable: async (): Promise<CachedTable | undefined> => {
      // A negative age means that the clock was moved back.
      const ageMs = getNowMs() - attemptedAtMs;
      if (ageMs < 0 || ageMs >= intervalMs) {
        pendingRefresh ??= refreshTable();
        await pendingRefresh;
      }
      return table;
    },
  };
};
