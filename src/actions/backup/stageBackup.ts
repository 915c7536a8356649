import {STAGING_PREFIX} from '@db/queries/backup/schema';
import {
  buildStagingInserts,
  buildStagingTable,
  isStagedLedgerBalanced,
} from '@db/queries/backup/staging';
import {queryRowCount} from '@db/queries/backup/tableRows';
import {BackupError} from '@domain/backup/BackupError';
import type {BackupTable} from '@domain/backup/format';
import {assertSafePath, parseRows} from '@domain/backup/validation';
import type {Database, SqlStatement} from '@interfaces/database';
import type {FileStorage} from '@interfaces/files';
import type {ProgressListener} from '@interfaces/progress';
import type {Runtime} from '../runtime';
import {isBase64} from './byteStrings';
import {forEachRecordChunk, type BackupFile} from './readBackup';
import {toStagedPath} from './stagedData';

const buildRowInserts = (
  tables: BackupTable[],
  tableName: string,
  rows: unknown[],
) => {
  const table = tables.find(({name}) => name === tableName);
  if (!table) {
    throw new BackupError('unknownSchema');
  }
  return buildStagingInserts(table, parseRows(table.columns, rows));
};

const stageFileChunk = (files: FileStorage, path: string, data: string) => {
  assertSafePath(path);
  if (!isBase64(data)) {
    throw new BackupError('damaged');
  }
  return files.appendFile(toStagedPath(path), data, 'base64');
};

const validateStagedRows = async (
  database: Database,
  tables: BackupTable[],
) => {
  for (const {name, rowCount} of tables) {
    if ((await queryRowCount(database, STAGING_PREFIX + name)) !== rowCount) {
      throw new BackupError('damaged');
    }
  }
  if (!(await isStagedLedgerBalanced(database))) {
    throw new BackupError('unbalanced');
  }
};

/** Copies `backup` into staging tables and files, and validates all of it. */
export const stageBackup = async (
  {database, services}: Runtime,
  backup: BackupFile,
  onProgress?: ProgressListener,
): Promise<void> => {
  const {tables} = backup.header;
  await database.batch(tables.map(buildStagingTable));
  await forEachRecordChunk(
    services.files,
    backup,
    async (records, fraction) => {
      const statements: SqlStatement[] = [];
      for (const record of records) {
        if (record.type === 'rows') {
          statements.push(
            ...buildRowInserts(tables, record.table, record.rows),
          );
        } else {
          await stageFileChunk(services.files, record.path, record.data);
        }
      }
      if (statements.length > 0) {
        await database.batch(statements);
      }
      onProgress?.(fraction);
    },
  );
  await validateStagedRows(database, tables);
};
