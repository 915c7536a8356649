import type {Database, SqlStatement, SqlValue} from '@interfaces/database';
import {queryValue} from '../../sql';
import type {TableSchema} from './schema';

type Row = Record<string, SqlValue>;

const ROWS_PER_PAGE = 500;

/** SQLite 3.9 has no row values, so `(a, b) > (?, ?)` is written out. */
const buildKeyCondition = (
  keyColumns: string[],
  previousRow: Row,
): Required<SqlStatement> => {
  const [column, ...laterColumns] = keyColumns;
  const value = previousRow[column!]!;
  if (laterColumns.length === 0) {
    return {sql: `${column} > ?`, params: [value]};
  }
  const {sql, params} = buildKeyCondition(laterColumns, previousRow);
  return {
    sql: `${column} >= ? AND (${column} > ? OR ${sql})`,
    params: [value, value, ...params],
  };
};

const queryRowsAfter = (
  database: Database,
  {name, keyColumns}: TableSchema,
  previousRow?: Row,
) => {
  const columns = keyColumns.includes('rowid') ? 'rowid AS rowid, *' : '*';
  const condition = previousRow && buildKeyCondition(keyColumns, previousRow);
  return database.query<Row>(
    `SELECT ${columns} FROM ${name} WHERE ${condition?.sql ?? 1}
    ORDER BY ${keyColumns.join(', ')} LIMIT ${ROWS_PER_PAGE}`,
    condition?.params,
  );
};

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
