import type {BackupHeader, BackupTable} from '@domain/backup/format';
import type {Database, SqlStatement, SqlValue} from '@interfaces/database';
import {buildMigrationStatements} from '../../creation/migrations';
import {buildValueInserts, queryValue} from '../../sql';
import {prepareSchemaDrop, STAGING_PREFIX} from './schema';

/** This table exists while a committed swap has files and preferences left to apply. */
export const PENDING_PREFERENCES_TABLE = `${STAGING_PREFIX}_preferences`;

/** A null `value` removes the key. */
export interface PendingPreference {
  key: string;
  value: string | null;
}

export type StagedSchema = Pick<BackupHeader, 'schemaVersion' | 'tables'>;

const quoteColumns = ({columns}: BackupTable) =>
  columns.map(({name}) => `"${name}"`);

export const buildStagingTable = (table: BackupTable): SqlStatement => ({
  sql: `CREATE TABLE ${STAGING_PREFIX}${table.name} (${quoteColumns(table).join(', ')})`,
});

export const buildStagingInserts = (
  table: BackupTable,
  rows: SqlValue[][],
): SqlStatement[] =>
  buildValueInserts(STAGING_PREFIX + table.name, quoteColumns(table), rows);

/**
 * True if every transaction has lines that sum to zero in each currency, and
 * every account has an active statement and only lines in its own currency.
 */
export const isStagedLedgerBalanced = async (
  database: Database,
): Promise<boolean> => {
  const hasViolation = await queryValue<number>(
    database,
    `SELECT EXISTS (SELECT 1 FROM staged_lines
        GROUP BY transactionId, currency HAVING TOTAL(amount) <> 0)
      OR EXISTS (SELECT id FROM staged_transactions
        EXCEPT SELECT transactionId FROM staged_lines)
      OR EXISTS (SELECT accountId, currency FROM staged_lines WHERE accountId IS NOT NULL
        EXCEPT SELECT id, currency FROM staged_accounts)
      OR EXISTS (SELECT id FROM staged_accounts
        EXCEPT SELECT accountId FROM staged_lines WHERE statedBalance IS NOT NULL
          AND transactionId NOT IN
            (SELECT reversesId FROM staged_transactions WHERE reversesId IS NOT NULL))
      AS value`,
  );
  return hasViolation === 0;
};

const buildStagedRowCopy = (table: BackupTable): SqlStatement => ({
  sql: `INSERT INTO "${table.name}" (${quoteColumns(table).join(', ')})
    SELECT * FROM ${STAGING_PREFIX}${table.name} ORDER BY rowid`,
});

/**
 * Builds the batch that recreates the database at `schemaVersion`, fills it
 * from the staging tables and migrates it to the current version.
 */
export const prepareSwap = async (
  database: Database,
  {schemaVersion, tables}: StagedSchema,
  preferences: PendingPreference[],
): Promise<SqlStatement[]> => [
  ...(await prepareSchemaDrop(database)),
  ...buildMigrationStatements(0, schemaVersion),
  // The staged rows replace those that migrations insert.
  ...tables.toReversed().map(({name}) => ({sql: `DELETE FROM "${name}"`})),
  ...tables.map(buildStagedRowCopy),
  ...buildMigrationStatements(schemaVersion),
  {
    sql: `CREATE TABLE ${PENDING_PREFERENCES_TABLE} (key TEXT NOT NULL, value TEXT)`,
  },
  ...buildValueInserts(
    PENDING_PREFERENCES_TABLE,
    ['key', 'value'],
    preferences.map(({key, value}) => [key, value]),
  ),
];

export const queryPendingPreferences = (
  database: Database,
): Promise<PendingPreference[]> =>
  database.query(`SELECT key, value FROM ${PENDING_PREFERENCES_TABLE}`);
