import {toDay} from '@domain/calendar/day';
import type {Line, Transaction} from '@domain/ledger/transaction';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts, queryFirstRow, type SqlRow} from '../sql';

export interface StoredTransaction extends Transaction {
  reversedById: number | null;
  correctedById: number | null;
}

type TransactionRow = SqlRow<
  Omit<StoredTransaction, 'lines' | 'foreignMoney'>
> & {foreignAmount: number; foreignCurrency: string | null};

export const queryTransaction = async (
  database: Database,
  transactionId: number,
): Promise<StoredTransaction> => {
  const row = await queryFirstRow<TransactionRow>(
    database,
    `SELECT id, kind, date, categoryId, source, note, isOneOff, receiptId,
      foreignAmount, foreignCurrency, reversesId, correctsId, adjustsId, causeId,
      createdAt, effectiveAt,
      (SELECT id FROM transactions WHERE reversesId = original.id) AS reversedById,
      (SELECT id FROM transactions WHERE correctsId = original.id) AS correctedById
    FROM transactions AS original WHERE id = ?`,
    [transactionId],
  );
  const [primaryLine, ...otherLines] = await database.query<Line>(
    `SELECT accountId, currency, amount, date, position, spendingSign, statedBalance
    FROM lines WHERE transactionId = ? ORDER BY id`,
    [transactionId],
  );
  if (!row || !primaryLine) {
    throw new RangeError(`No transaction with id ${transactionId}`);
  }
  const {foreignAmount, foreignCurrency, ...fields} = row;
  return {
    ...fields,
    isOneOff: row.isOneOff === 1,
    foreignMoney: foreignCurrency
      ? {amount: foreignAmount, currency: foreignCurrency}
      : null,
    lines: [primaryLine, ...otherLines],
  };
};

const toTransactionRow = ({lines, foreignMoney, ...fields}: Transaction) => ({
  ...fields,
  accountId: lines[0].accountId,
  currency: lines[0].currency,
  amount: lines[0].amount,
  normalizedSource: normalizeText(fields.source),
  normalizedNote: normalizeText(fields.note),
  foreignAmount: foreignMoney?.amount ?? null,
  foreignCurrency: foreignMoney?.currency ?? null,
  createdDay: toDay(fields.createdAt),
});

/** A corrected update keeps its named parts; a reversed one loses them. */
const buildNamedPartChanges = (transactions: readonly Transaction[]) => [
  ...transactions
    .filter(({kind, correctsId}) => kind === 'balance' && correctsId !== null)
    .map(({id, correctsId}) => ({
      sql: 'UPDATE named_parts SET transactionId = ? WHERE transactionId = ?',
      params: [id, correctsId],
    })),
  ...transactions
    .filter(({reversesId}) => reversesId !== null)
    .map(({reversesId}) => ({
      sql: 'DELETE FROM named_parts WHERE transactionId = ?',
      params: [reversesId],
    })),
];

export const buildTransactionInserts = (
  transactions: readonly Transaction[],
): SqlStatement[] => [
  ...buildInserts('transactions', transactions.map(toTransactionRow)),
  ...buildInserts(
    'lines',
    transactions.flatMap(({id, lines}) =>
      lines.map(line => ({transactionId: id, ...line})),
    ),
  ),
  ...buildNamedPartChanges(transactions),
];
