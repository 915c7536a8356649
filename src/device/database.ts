import SQLite, {
  type ResultSet,
  type SQLError,
} from 'react-native-sqlite-storage';
import type {Database, SqlValue} from '@interfaces/database';

const DATABASE_NAME = 'daysworth.db';
// The iOS module calls neither callback when sqlite3_open_v2 fails.
const OPEN_TIMEOUT_MS = 15_000;

type ErrorCallback = (error: SQLError) => void;

// The published typings omit `sqlBatch` and misstate the callback parameters.
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: ErrorCallback,
  ): void;
}

// The driver's own promise mode resolves even when opening fails.
const openConnection = () =>
  new Promise<Connection>((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(
        new Error(`${DATABASE_NAME} did not open within ${OPEN_TIMEOUT_MS} ms`),
      );
    }, OPEN_TIMEOUT_MS);

    SQLite.openDatabase(
      // The 'default' location is excluded from iOS backups.
      {name: DATABASE_NAME, location: 'Library'},
      connection => {
        clearTimeout(timeoutId);
        resolve(connection as unknown as Connection);
      },
      error => {
        clearTimeout(timeoutId);
        reject(new Error(error.message));
      },
    );
  });

const createDatabase = (connection: Connection): Database => ({
  query: (sql, params = []) =>
    new Promise((resolve, reject) => {
      connection.executeSql(
        sql,
        params,
        result => resolve(result.rows.raw()),
        error => reject(new Error(error.message)),
      );
    }),
  batch: statements =>
    new Promise((resolve, reject) => {
      connection.sqlBatch(
        statements.map(({sql, params = []}) => [sql, params]),
        resolve,
        error => reject(new Error(error.message)),
      );
    }),
});

export const openDeviceDatabase = async (): Promise<Database> => {
  const database = createDatabase(await openConnection());
  // The pragma is per connection and has no effect inside a transaction.
  await database.query('PRAGMA foreign_keys = ON');
  return database;
};
