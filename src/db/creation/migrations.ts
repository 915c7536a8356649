import type {Database, SqlStatement} from '@interfaces/database';
import {queryFirstRow} from '../sql';
import {CATEGORY_SCHEMA} from './001/categorySchema';
import {DERIVED_LEDGER_SCHEMA} from './001/derivedLedgerSchema';
import {LEDGER_SCHEMA} from './001/ledgerSchema';
import {PRICE_SCHEMA} from './001/priceSchema';
import {RECEIPT_SCHEMA} from './001/receiptSchema';
import {STREAK_SCHEMA} from './001/streakSchema';

/** Index N upgrades schema version N to N + 1. A released migration never changes. */
const MIGRATIONS: readonly string[][] = [
  [
    ...CATEGORY_SCHEMA,
    ...LEDGER_SCHEMA,
    ...DERIVED_LEDGER_SCHEMA,
    ...STREAK_SCHEMA,
    ...RECEIPT_SCHEMA,
    ...PRICE_SCHEMA,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export const buildMigrationStatements = (
  fromVersion: number,
  toVersion = SCHEMA_VERSION,
): SqlStatement[] =>
  [
    ...MIGRATIONS.slice(fromVersion, toVersion).flat(),
    `PRAGMA user_version = ${toVersion}`,
  ].map(sql => ({sql}));

export const migrateDatabase = async (database: Database): Promise<void> => {
  const row = await queryFirstRow<{user_version: number}>(
    database,
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Error(
      `Database schema version ${version} is newer than the supported version ${SCHEMA_VERSION}`,
    );
  }
  if (version < SCHEMA_VERSION) {
    await database.batch(buildMigrationStatements(version));
  }
};
