import {
  buildTableDrop,
  queryStagingTableNames,
} from '@db/queries/backup/schema';
import {
  PENDING_PREFERENCES_TABLE,
  queryPendingPreferences,
} from '@db/queries/backup/staging';
import {RECEIPT_DIRECTORY} from '../receipts/files';
import type {Runtime} from '../runtime';

type Storage = Pick<Runtime, 'database' | 'services'>;

// Not under `cache/`, which the system may empty before the files are moved.
const STAGING_DIRECTORY = 'staged';

export const toStagedPath = (path: string): string =>
  `${STAGING_DIRECTORY}/${path}`;

const applyCommittedSwap = async ({database, services}: Storage) => {
  const {files, preferences} = services;
  for (const {key, value} of await queryPendingPreferences(database)) {
    await (value === null
      ? preferences.removeItem(key)
      : preferences.setItem(key, value));
  }
  for (const path of await files.listFiles(toStagedPath(RECEIPT_DIRECTORY))) {
    await files.moveFile(path, path.slice(STAGING_DIRECTORY.length + 1));
  }
  await files.deletePath('cache');
};

/**
 * Completes a restore or an erase whose swap was committed, and discards one
 * whose swap was not. It is idempotent and runs at each start, which makes
 * both atomic even if the app is killed.
 */
export const resolveStagedData = async (storage: Storage): Promise<void> => {
  const {database, services} = storage;
  const tableNames = await queryStagingTableNames(database);
  if (tableNames.includes(PENDING_PREFERENCES_TABLE)) {
    await applyCommittedSwap(storage);
  }
  if (tableNames.length > 0) {
    await services.files.deletePath(STAGING_DIRECTORY);
    await database.batch(tableNames.map(buildTableDrop));
  }
};
