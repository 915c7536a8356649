import Sqlite from 'better-sqlite3';
import type {Database, SqlStatement, SqlValue} from '@interfaces/database';

export interface SqliteDatabase extends Database {
  /** Returns the bytes of a database file. */
  serialize(): Buffer;
  close(): void;
}

/**
 * Uses write-ahead logging as iOS does, and syncs every commit. `source` is a
 * file's path, or its bytes for a copy in memory.
 */
export const openSqliteDatabase = (
  source: string | Buffer = ':memory:',
): SqliteDatabase => {
  const connection = new Sqlite(source);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  const runInTransaction = connection.transaction(
    (statements: SqlStatement[]) =>
      statements.forEach(({sql, params = []}) =>
        connection.prepare(sql).run(params),
      ),
  );
  return {
    query: async <Row>(sql: string, params: SqlValue[] = []) =>
      connection.prepare<[SqlValue[]], Row>(sql).all(params),
    batch: async statements => runInTransaction(statements),
    serialize: () => connection.serialize(),
    close: () => connection.close(),
  };
};
