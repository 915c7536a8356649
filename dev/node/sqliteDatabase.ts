import Sqlite from 'better-sqlite3';
import type {Database, SqlStatement, SqlValue} from '@interfaces/database';

export interface SqliteDatabase extends Database {
  close(): void;
}

/** Uses write-ahead logging as iOS does, and syncs every commit. */
export const openSqliteDatabase = (filePath = ':memory:'): SqliteDatabase => {
  const connection = new Sqlite(filePath);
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
    close: () => connection.close(),
  };
};
