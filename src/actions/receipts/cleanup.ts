import {
  buildReceiptPurge,
  queryCleanupCounts,
  type CleanupCounts,
} from '@db/queries/receiptFiles';
import {toDay} from '@domain/calendar/day';
import {getOldestKeptDay} from '@domain/receipts/cleanup';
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
  await deleteOrphanFiles(runtime);
  return counts;
};

/** A null `monthCount` switches auto-delete off. */
export const setAutoDeleteMonths = async (
  runtime: Runtime,
  monthCount: number | null,
): Promise<CleanupCounts> => {
  await updateSettings(runtime, {receiptAutoDeleteMonths: monthCount});
  return cleanUpReceipts(runtime);
};
