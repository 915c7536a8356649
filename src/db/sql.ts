import type {Database, SqlStatement, SqlValue} from '@interfaces/database';

// Table and column names come from source code; user text is always bound.
type Columns = Record<string, SqlValue | boolean>;

/** `Entity` as SQLite returns it, with booleans as 0 or 1. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

// The limits of SQLite on Android 7.
const MAX_PARAMETER_COUNT = 999;
const MAX_VALUES_ROW_COUNT = 500;

const toSqlValue = (value: SqlValue | boolean | undefined) =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

export const createPlaceholders = (count: number): string =>
  Array(count).fill('?').join(', ');

type ConflictPolicy = 'ABORT' | 'IGNORE' | 'REPLACE';

/** Builds as few INSERT statements as possible. Each row follows `columns`. */
export const buildValueInserts = (
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
  onConflict: ConflictPolicy = 'ABORT',
): SqlStatement[] => {
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const chunkSize = Math.min(
    MAX_VALUES_ROW_COUNT,
    Math.floor(MAX_PARAMETER_COUNT / columns.length),
  );
  const statements: SqlStatement[] = [];
  for (let index = 0; index < rows.length; index += chunkSize) {
    const chunk = rows.slice(index, index + chunkSize);
    statements.push({
      sql: `INSERT OR ${onConflict} INTO ${table} (${columns.join(', ')})
        VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
      params: chunk.flat(),
    });
  }
  return statements;
};

/** `rows` must share their keys. */
export const buildInserts = (
  table: string,
  rows: readonly Columns[],
  onConflict?: ConflictPolicy,
): SqlStatement[] => {
  const columns = Object.keys(rows[0] ?? {});
  return buildValueInserts(
    table,
    columns,
    rows.map(row => columns.map(column => toSqlValue(row[column]))),
    onConflict,
  );
};

export const buildUpdate = (
  table: string,
  id: string | number,
  columns: Columns,
): SqlStatement => ({
  sql: `UPDATE ${table} SET ${Object.keys(columns)
    .map(column => `${column} = ?`)
    .join(', ')} WHERE id = ?`,
  params: [...Object.values(columns).map(toSqlValue), id],
});

export const buildDelete = (
  table: string,
  id: string | number,
): SqlStatement => ({sql: `DELETE FROM ${table} WHERE id = ?`, params: [id]});

export const queryFirstRow = async <Row>(
  database: Database,
  sql: string,
  params?: SqlValue[],
): Promise<Row | null> => (await database.query<Row>(sql, params))[0] ?? null;

/** Returns the first row's column named `value`, or null. */
export const queryValue = async <Value extends SqlValue>(
  database: Database,
  sql: string,
  params?: SqlValue[],
): Promise<Value | null> =>
  (await queryFirstRow<{value: Value}>(database, sql, params))?.value ?? null;
