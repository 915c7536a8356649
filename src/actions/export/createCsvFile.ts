import {
  forEachKeyRange,
  type KeyRange,
  type KeyRangeSource,
} from '@db/queries/export/keyRanges';
import {BYTE_ORDER_MARK, formatCsvRows, type CsvCell} from '@domain/export/csv';
import type {ProgressListener} from '@interfaces/progress';
import type {Runtime} from '../runtime';
import {createSharedFile} from './sharedFiles';

/** A row by column key. A missing column is an empty cell. */
export type CsvRow<Headings> = {[Key in keyof Headings]?: CsvCell};

interface CsvTable<Headings> {
  name: string;
  /** In column order. */
  headings: Headings;
  source: KeyRangeSource;
  readRows(range: KeyRange): Promise<CsvRow<Headings>[]>;
}

/** Writes `table` one key range at a time, and returns the file's path. */
export const createCsvFile = <Headings extends Record<string, string>>(
  runtime: Runtime,
  {name, headings, source, readRows}: CsvTable<Headings>,
  onProgress?: ProgressListener,
): Promise<string> =>
  createSharedFile(runtime, {name, extension: 'csv'}, async path => {
    const {files, decimalMark} = runtime.services;
    const columnKeys = Object.keys(headings);
    const formatRows = (rows: CsvRow<Headings>[]) =>
      formatCsvRows(
        rows.map(row => columnKeys.map(key => row[key] ?? null)),
        decimalMark,
      );
    await files.appendFile(
      path,
      BYTE_ORDER_MARK + formatRows([headings]),
      'utf8',
    );
    await forEachKeyRange(
      runtime.database,
      source,
      async range =>
        files.appendFile(path, formatRows(await readRows(range)), 'utf8'),
      onProgress,
    );
  });
