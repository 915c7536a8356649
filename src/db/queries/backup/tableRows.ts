import type {Database, SqlValue} from '@interfaces/database';
import {queryValue} from '../../sql';
import type {TableSchema} from './schema';

type Row = Record<string, SqlValue>;

const ROWS_PER_PAGE = 500;

/** SQLite 3.9 has no row values, so `(a, b) > (?1, ?2)` is written out. */
const buildKeyCondition = (keyColumns: string[], index = 0): string => {
  const column = keyColumns[index];
  const parameter = `?${index + 1}`;
  return index === keyColumns.length - 1
    ? `${column} > ${parameter}`
    : `${column} >= ${parameter} AND (${column} > ${parameter}
        OR ${buildKeyCondition(keyColumns, index + 1)})`;
};

const queryRowsAfter = (
  database: Database,
  {name, keyColumns}: TableSchema,
  previousRow?: Row,
) =>
  database.query<Row>(
    `SELECT ${keyColumns.includes('rowid') ? 'rowid AS rowid, *' : '*'} FROM ${name}
    ${previousRow ? `WHERE ${buildKeyCondition(keyColumns)}` : ''}
    ORDER BY ${keyColumns.join(', ')} LIMIT ${ROWS_PER_PAGE}`,
    previousRow && keyColumns.map(column => previousRow[column]!),
  );

export const queryRowCount = async (
  database: Database,
  tableName: string,
): Promise<number> =>
  (await queryValue<number>(
    database,
    `SELECT COUNT(*) AS value FROM ${tableName}`,
  ))!;

/** Passes every row of `table` in stored order, as values in column order. */
export const forEachRowPage = async (
  database: Database,
  table: TableSchema,
  onPage: (rows: SqlValue[][]) => Promise<void>,
): Promise<void> => {
  const columnNames = table.columns.map(({name}) => name);
  let rows = await queryRowsAfter(database, table);
  while (rows.length > 0) {
    await onPage(rows.map(row => columnNames.map(name => row[name] ?? null)));
    rows = await queryRowsAfter(database, table, rows.at(-1));
  }
};
