import {SCHEMA_VERSION} from '@db/creation/migrations';
import {queryBackupTables} from '@db/queries/backup/schema';
import {BackupError} from '@domain/backup/BackupError';
import {assertSameSchema} from '@domain/backup/validation';
import {pathProgressSchema} from '@domain/habit/pathProgress';
import {parseSettings} from '@domain/settings/settings';
import type {ProgressListener} from '@interfaces/progress';
import {getErrorMessage} from '@utils/describeError';
import type {Runtime} from '../runtime';
import {USAGE_KEY} from '../usage';
import {inspectBackup, type BackupFile} from './readBackup';
import {replaceData} from './replaceData';
import {stageBackup} from './stageBackup';
import {resolveStagedData} from './stagedData';

const IMPORTED_BACKUP_PATH = 'cache/restore/backup';

// The phone's driver gives SQLite's message, but no usable error code.
const translateSqlError = (error: unknown) => {
  const message = getErrorMessage(error);
  if (/no such (table|column)|has no column/i.test(message)) {
    return new BackupError('unknownSchema', error);
  }
  return /constraint|datatype mismatch/i.test(message)
    ? new BackupError('damaged', error)
    : error;
};

/** Never rejects: a copy that remains is in the cache, and the next import replaces it. */
export const discardImportedBackup = async ({
  services,
}: Runtime): Promise<void> => {
  await Promise.allSettled([services.files.deletePath(IMPORTED_BACKUP_PATH)]);
};

/** Copies a picked file into the cache and runs the checks that need no full read. */
export const importBackup = async (
  runtime: Runtime,
  uri: string,
): Promise<BackupFile> => {
  const {database, services} = runtime;
  // Completing an earlier swap empties the cache, so it comes first.
  await runtime.writeMutex.runExclusive(() => resolveStagedData(runtime));
  try {
    await services.files.importFile(uri, IMPORTED_BACKUP_PATH);
    const backup = await inspectBackup(services.files, IMPORTED_BACKUP_PATH);
    // An older schema is created only during the swap, where SQLite rejects
    // unknown tables and columns.
    if (backup.header.schemaVersion === SCHEMA_VERSION) {
      assertSameSchema(backup.header.tables, await queryBackupTables(database));
    }
    return backup;
  } catch (error) {
    await discardImportedBackup(runtime);
    throw error;
  }
};

/** Replaces all data with `backup`. It cannot be cancelled once progress is 1. */
export const restoreBackup = async (
  runtime: Runtime,
  backup: BackupFile,
  onProgress?: ProgressListener,
): Promise<void> => {
  const {header} = backup;
  try {
    await replaceData(runtime, {
      schema: header,
      settings: parseSettings({
        ...header.settings,
        lastBackupAt: header.createdAt,
      }),
      pathProgress: pathProgressSchema.parse(header.pathProgress),
      removedPreferenceKeys: [USAGE_KEY],
      stageData: () => stageBackup(runtime, backup, onProgress),
    });
  } catch (error) {
    await discardImportedBackup(runtime);
    throw translateSqlError(error);
  }
};
