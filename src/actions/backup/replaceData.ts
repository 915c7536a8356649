import {prepareSwap, type StagedSchema} from '@db/queries/backup/staging';
import {BackupError} from '@domain/backup/BackupError';
import type {PathProgress} from '@domain/habit/pathProgress';
import type {Settings} from '@domain/settings/settings';
import {refreshStore} from '../commitWrite';
import {PATH_KEY} from '../path';
import {deleteOrphanFiles} from '../receipts/files';
import {syncReminders} from '../reminders';
import type {Runtime} from '../runtime';
import {SETTINGS_KEY} from '../settings';
import {resolveStagedData} from './stagedData';

interface Replacement {
  schema: StagedSchema;
  settings: Settings;
  pathProgress: PathProgress;
  removedPreferenceKeys: string[];
  /** Fills the staging tables that `schema` lists. */
  stageData?(): Promise<void>;
}

const commitSwap = async (runtime: Runtime, replacement: Replacement) => {
  const {database} = runtime;
  const {schema, settings, pathProgress, removedPreferenceKeys} = replacement;
  await resolveStagedData(runtime);
  try {
    await replacement.stageData?.();
    await database.batch(
      await prepareSwap(database, schema, [
        {key: SETTINGS_KEY, value: JSON.stringify(settings)},
        {key: PATH_KEY, value: JSON.stringify(pathProgress)},
        ...removedPreferenceKeys.map(key => ({key, value: null})),
      ]),
    );
  } catch (error) {
    // If this fails too, the next start discards the staged data.
    await Promise.allSettled([resolveStagedData(runtime)]);
    throw error;
  }
};

const finishSwap = async (
  runtime: Runtime,
  {settings, pathProgress}: Replacement,
) => {
  try {
    await resolveStagedData(runtime);
  } catch (error) {
    throw new BackupError('unfinished', error);
  } finally {
    await refreshStore(runtime, settings, {
      pathProgress,
      assistedStep: null,
      inAppReminders: [],
      dataGeneration: runtime.store.getState().dataGeneration + 1,
    });
  }
};

/**
 * Replaces every row, file, preference and reminder. The batch in `commitSwap`
 * is the commit point.
 */
export const replaceData = async (
  runtime: Runtime,
  replacement: Replacement,
): Promise<void> => {
  await runtime.writeMutex.runExclusive(async () => {
    await commitSwap(runtime, replacement);
    await finishSwap(runtime, replacement);
  });
  // Failures are ignored, because both tasks rerun on each foreground event.
  await Promise.allSettled([
    deleteOrphanFiles(runtime),
    syncReminders(runtime),
  ]);
};
