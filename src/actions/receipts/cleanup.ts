import {queryLastSaveTime} from '@db/queries/lastSaveTime';
import {
  buildReceiptPurge,
  queryCleanupCounts,
  type CleanupCounts,
} from '@db/queries/receiptFiles';
import {toDay} from '@domain/calendar/day';
import {getOldestKeptDay, isClockPlausible} from '@domain/receipts/cleanup';
import {commitWriteWithResult} from '../commitWrite';
import type {Runtime} from '../runtime';
import {updateSettings} from '../settings';
import {deleteOrphanFiles} from './files';

const purgeExpiredReceipts = (runtime: Runtime) =>
  commitWriteWithResult<CleanupCounts>(runtime, async () => {
    const {database, services, store} = runtime;
    const monthCount = store.getState().settings.receiptAutoDeleteMonths;
    if (monthCount === null) {
      return {statements: [], result: {fileCount: 0, linkCount: 0}};
    }
    const now = services.getNow();
    const oldestKeptDay = getOldestKeptDay(toDay(now), monthCount);
    const counts = await queryCleanupCounts(database, oldestKeptDay);
    const hasExpired = counts.fileCount + counts.linkCount > 0;
    return {
      statements: hasExpired ? [buildReceiptPurge(oldestKeptDay, now)] : [],
      result: counts,
    };
  });

/** Applies auto-delete, then deletes every file that no receipt references. */
export const cleanUpReceipts = async (
  runtime: Runtime,
): Promise<CleanupCounts> => {
  const counts = await purgeExpiredReceipts(runtime);
  // The purge is committed, and the next sweep deletes the files that remain.
  await Promise.allSettled([deleteOrphanFiles(runtime)]);
  return counts;
};

/** Deleting is irreversible, so it waits while the phone's clock may be wrong. */
export const cleanUpReceiptsOnOpen = async (
  runtime: Runtime,
): Promise<void> => {
  const {database, services, store} = runtime;
  const lastRecordedTime = Math.max(
    await queryLastSaveTime(database),
    ...store.getState().latestRates.map(({fetchedAt}) => fetchedAt),
  );
  await (isClockPlausible(services.getNow(), lastRecordedTime)
    ? cleanUpReceipts(runtime)
    : deleteOrphanFiles(runtime));
};

/**
 * A null `monthCount` switches auto-delete off. Returns null if the setting was
 * saved but its first cleanup failed, which the next start repeats.
 */
export const setAutoDeleteMonths = async (
  runtime: Runtime,
  monthCount: number | null,
): Promise<CleanupCounts | null> => {
  await updateSettings(runtime, {receiptAutoDeleteMonths: monthCount});
  return cleanUpReceipts(runtime).catch(() => null);
};
