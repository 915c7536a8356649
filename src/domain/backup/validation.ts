import {isCurrencyCode} from '@data/currencies';
import {BackupError} from './BackupError';
import type {BackupTable} from './format';

type TableColumns = Pick<BackupTable, 'name' | 'columns'>;
type Column = BackupTable['columns'][number];
type RowValues = (string | number | null)[];

const FILE_PATH_PATTERN = /^receipts\/[\w-]{1,100}\.\w{1,8}$/;
const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const assertSafePath = (path: unknown): void => {
  if (typeof path !== 'string' || !FILE_PATH_PATTERN.test(path)) {
    throw new BackupError('unsafePath');
  }
};

/** SQLite stores any value in any column, so the type and name decide here. */
const getValuePredicate = ({
  name,
  type,
}: Column): ((value: unknown) => boolean) => {
  if (type === 'INTEGER' || type === 'REAL') {
    return Number.isFinite;
  }
  if (/^(currency|base)$|Currency$/.test(name)) {
    return value => typeof value === 'string' && isCurrencyCode(value);
  }
  if (/^date$|(Day|Until)$/.test(name)) {
    return value => typeof value === 'string' && DAY_PATTERN.test(value);
  }
  return value => typeof value === 'string';
};

/** Accepts nulls, which the tables' NOT NULL constraints check during the swap. */
export const parseRows = (columns: Column[], rows: unknown[]): RowValues[] => {
  const isRow = (row: unknown): row is RowValues =>
    Array.isArray(row) && row.length === columns.length;
  if (!rows.every(isRow)) {
    throw new BackupError('damaged');
  }
  columns.forEach((column, index) => {
    const values = rows.map(row => row[index]).filter(value => value !== null);
    if (!values.every(getValuePredicate(column))) {
      throw new BackupError('damaged');
    }
    if (column.name.endsWith('Path')) {
      values.forEach(assertSafePath);
    }
  });
  return rows;
};

const describeSchema = (tables: TableColumns[]) =>
  tables
    .flatMap(table =>
      table.columns.map(({name, type}) => `${table.name}.${name} ${type}`),
    )
    .sort()
    .join();

export const assertSameSchema = (
  tables: TableColumns[],
  expectedTables: TableColumns[],
): void => {
  if (describeSchema(tables) !== describeSchema(expectedTables)) {
    throw new BackupError('unknownSchema');
  }
};
