import type {Day} from '../calendar/day';
import {groupBy} from '../collections';
import {getAccount, type Account} from '../ledger/account';
import type {NamedPart, TransactionKind} from '../ledger/transaction';
import type {Money} from '../money/money';

/** An account line with its transaction's fields. Booleans are 0 or 1. */
export interface LedgerRow extends Money {
  transactionId: number;
  accountId: string;
  date: Day;
  position: number;
  kind: TransactionKind;
  /** For a reversal, the kind of the transaction that it reverses. */
  baseKind: Exclude<TransactionKind, 'reversal'>;
  /** Null unless the line is an active statement. */
  statedBalance: number | null;
  categoryId: string | null;
  source: string;
  note: string;
  isOneOff: number;
  foreignAmount: number | null;
  foreignCurrency: string | null;
  reversesId: number | null;
  correctsId: number | null;
  receiptId: string | null;
}

/** What the other side of an entry is. */
export type Counterpart =
  'income' | 'expense' | 'transfer' | 'opening' | 'loanUpdate' | 'unexplained';

/** The lines of one transaction that are adjacent in ledger order. */
export interface ExportedEntry {
  rows: [LedgerRow, ...LedgerRow[]];
  counterpart: Counterpart;
  /** Set where a statement holds: after its last adjustment or correction. */
  statedBalance: number | null;
  namedParts: NamedPart[];
}

const getStatementKey = ({accountId, date, position}: LedgerRow) =>
  `${accountId} ${date} ${position}`;

const isStatementRow = ({baseKind}: LedgerRow) =>
  baseKind === 'balance' || baseKind === 'adjustment';

const getCounterpart = (
  row: LedgerRow,
  statement: LedgerRow | undefined,
  accounts: readonly Account[],
): Counterpart => {
  if (!isStatementRow(row)) {
    return row.baseKind === 'income' || row.baseKind === 'transfer'
      ? row.baseKind
      : 'expense';
  }
  const {openingId, loan} = getAccount(accounts, row.accountId);
  if (statement?.transactionId === openingId) {
    return 'opening';
  }
  return loan ? 'loanUpdate' : 'unexplained';
};

/** `rows` must be whole days in ledger order. */
export const toExportedEntries = (
  rows: readonly LedgerRow[],
  namedParts: readonly NamedPart[],
  accounts: readonly Account[],
): ExportedEntry[] => {
  const rowsByStatement = groupBy(rows.filter(isStatementRow), getStatementKey);
  const partsByTransaction = groupBy(namedParts, part => part.transactionId);
  const entries: ExportedEntry[] = [];
  for (const row of rows) {
    const previousEntry = entries.at(-1);
    if (previousEntry?.rows[0].transactionId === row.transactionId) {
      previousEntry.rows.push(row);
      continue;
    }
    const statementRows = rowsByStatement.get(getStatementKey(row)) ?? [];
    const statement = statementRows.find(
      ({statedBalance}) => statedBalance !== null,
    );
    const isStatementEnd = statement && statementRows.at(-1) === row;
    entries.push({
      rows: [row],
      counterpart: getCounterpart(row, statement, accounts),
      statedBalance: isStatementEnd ? statement.statedBalance : null,
      namedParts: isStatementEnd
        ? (partsByTransaction.get(statement.transactionId) ?? [])
        : [],
    });
  }
  return entries;
};
