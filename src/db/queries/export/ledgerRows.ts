import {
  toExportedEntries,
  type ExportedEntry,
  type LedgerRow,
} from '@domain/export/exportedEntry';
import type {Account} from '@domain/ledger/account';
import type {NamedPart} from '@domain/ledger/transaction';
import type {Database} from '@interfaces/database';
import type {SqlRow} from '../../sql';
import type {KeyRange, KeyRangeSource} from './keyRanges';

export const LEDGER_SOURCE: KeyRangeSource = {
  table: 'lines',
  keyColumn: 'date',
  condition: 'accountId IS NOT NULL',
};

const queryLedgerRows = (database: Database, dayRange: KeyRange) =>
  database.query<LedgerRow>(
    `SELECT line.transactionId, line.accountId, line.currency, line.amount,
      line.date, line.position, entry.kind, entry.categoryId, entry.source,
      entry.note, entry.isOneOff, entry.foreignAmount, entry.foreignCurrency,
      entry.reversesId, entry.correctsId, entry.receiptId,
      COALESCE((SELECT kind FROM transactions WHERE id = entry.reversesId),
        entry.kind) AS baseKind,
      CASE WHEN line.statedBalance IS NOT NULL
        AND NOT EXISTS (SELECT 1 FROM transactions WHERE reversesId = entry.id)
        THEN line.statedBalance END AS statedBalance
    FROM lines AS line
    JOIN transactions AS entry ON entry.id = line.transactionId
    WHERE line.accountId IS NOT NULL AND line.date > ? AND line.date <= ?
    ORDER BY line.date, line.position, line.id`,
    dayRange,
  );

const queryPartsInRange = async (database: Database, dayRange: KeyRange) => {
  const rows = await database.query<SqlRow<NamedPart>>(
    `SELECT part.* FROM transactions AS entry
    JOIN named_parts AS part ON part.transactionId = entry.id
    WHERE entry.date > ? AND entry.date <= ? ORDER BY part.rowid`,
    dayRange,
  );
  return rows.map(row => ({...row, isOneOff: row.isOneOff === 1}));
};

export const queryExportedEntries = async (
  database: Database,
  accounts: readonly Account[],
  dayRange: KeyRange,
): Promise<ExportedEntry[]> =>
  toExportedEntries(
    await queryLedgerRows(database, dayRange),
    await queryPartsInRange(database, dayRange),
    accounts,
  );
