import {SCHEMA_VERSION} from '@db/creation/migrations';
import {queryBackupTables, type TableSchema} from '@db/queries/backup/schema';
import {forEachRowPage, queryRowCount} from '@db/queries/backup/tableRows';
import {queryReceiptFilePaths} from '@db/queries/receiptFiles';
import {BackupError} from '@domain/backup/BackupError';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_BACKUP_BYTES,
  type BackupHeader,
} from '@domain/backup/format';
import {sumBy} from '@domain/collections';
import type {Sharing} from '@interfaces/files';
import type {ProgressListener} from '@interfaces/progress';
import {createSharedFile} from '../export/sharedFiles';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {updateSettings} from '../settings';
import {createLineWriter} from './lineWriter';
import {resolveStagedData} from './stagedData';

const FILE_CHUNK_BYTES = 192 * 1024;
const BASE64_SIZE_RATIO = 4 / 3;
/** For progress: a row takes about as long as this many bytes of a file. */
const ROW_WEIGHT = 200;

/** Leaves out the files that a receipt references but the phone no longer has. */
const listStoredFiles = async ({database, services}: Runtime) => {
  const storedFiles: {path: string; size: number}[] = [];
  for (const path of new Set(await queryReceiptFilePaths(database))) {
    const size = await services.files.getSize(path);
    if (size !== null) {
      storedFiles.push({path, size});
    }
  }
  return storedFiles;
};

const createHeader = async (
  {database, services, store}: Runtime,
  tables: TableSchema[],
): Promise<BackupHeader> => ({
  format: FORMAT_NAME,
  formatVersion: FORMAT_VERSION,
  schemaVersion: SCHEMA_VERSION,
  createdAt: services.getNow(),
  settings: store.getState().settings,
  pathProgress: store.getState().pathProgress,
  tables: await Promise.all(
    tables.map(async ({name, columns}) => ({
      name,
      columns,
      rowCount: await queryRowCount(database, name),
    })),
  ),
});

const writeBackup = async (
  runtime: Runtime,
  backupPath: string,
  onProgress?: ProgressListener,
) => {
  const {database, services} = runtime;
  await resolveStagedData(runtime);
  const storedFiles = await listStoredFiles(runtime);
  const fileBytes = sumBy(storedFiles, file => file.size);
  if (fileBytes * BASE64_SIZE_RATIO > MAX_BACKUP_BYTES) {
    throw new BackupError('tooMuchData');
  }
  const tables = await queryBackupTables(database);
  const header = await createHeader(runtime, tables);

  const totalWeight =
    sumBy(header.tables, table => table.rowCount) * ROW_WEIGHT + fileBytes;
  let writtenWeight = 0;
  const addProgress = (weight: number) => {
    writtenWeight += weight;
    onProgress?.(writtenWeight / totalWeight);
  };

  const {writeLine, writeEnd} = createLineWriter(services.files, backupPath);
  await writeLine(header);
  for (const table of tables) {
    await forEachRowPage(database, table, async rows => {
      await writeLine({type: 'rows', table: table.name, rows});
      addProgress(rows.length * ROW_WEIGHT);
    });
  }
  for (const {path, size} of storedFiles) {
    // An empty file still gets one chunk.
    for (
      let offset = 0;
      offset < Math.max(size, 1);
      offset += FILE_CHUNK_BYTES
    ) {
      const data = await services.files.readRange(
        path,
        offset,
        FILE_CHUNK_BYTES,
        'base64',
      );
      await writeLine({type: 'file', path, data});
      addProgress(Math.min(FILE_CHUNK_BYTES, size - offset));
    }
  }
  await writeEnd();
};

/** Returns the path of the new backup, in the cache. */
export const createBackup = (
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> =>
  createSharedFile(runtime, {name: 'backup', extension: 'jsonl'}, path =>
    writeBackup(runtime, path, onProgress),
  );

/** Resolves to false if the user cancels the share sheet, which is no backup. */
export const shareBackup = async (
  runtime: Runtime,
  sharing: Sharing,
  path: string,
): Promise<boolean> => {
  const lastBackupAt = runtime.services.getNow();
  const isShared = await sharing.shareFiles([path], 'application/octet-stream');
  if (isShared) {
    // The backup is already shared, so a failure to store `lastBackupAt` is ignored.
    await Promise.allSettled([updateSettings(runtime, {lastBackupAt})]);
    await recordActivity(runtime, 'backupCreated');
  }
  return isShared;
};
