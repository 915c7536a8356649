export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/**
 * There is no interactive transaction, because the phone's driver commits at
 * the first `await` inside one.
 */
export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Commits all of `statements`, or none of them. */
  batch(statements: SqlStatement[]): Promise<void>;
}
