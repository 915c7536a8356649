import type {Day, Month} from '@domain/calendar/day';
import type {Money} from '@domain/money/money';
import type {Converter} from '@domain/money/rates';
import type {Database} from '@interfaces/database';
import type {SqlRow} from '../sql';
import {queryConvertedFlows, type ConvertedFlows} from './convertedFlows';

/** One line of the monthly breakdown. */
export type BreakdownKey =
  {categoryId: string | null} | {normalizedSource: string};

/** A positive `amount` adds to the breakdown's line, so a refund's is negative. */
export interface MonthEntry extends Money {
  kind: 'income' | 'expense' | 'refund' | 'payment' | 'namedPart';
  /** For a named part, its update. */
  transactionId: number;
  partId: string | null;
  date: Day;
  accountId: string;
  categoryId: string | null;
  source: string;
  note: string;
  isOneOff: boolean;
}

const selectTransactions = (amountExpression: string) => `
  SELECT kind, id AS transactionId, NULL AS partId, date, accountId, currency,
    ${amountExpression} AS amount, categoryId, source, note, isOneOff
  FROM active_transactions WHERE date BETWEEN ? AND ?`;

// Each unary plus makes SQLite use the date index instead of the column's own.
const INCOME_SQL = `${selectTransactions('amount')}
  AND +kind = 'income' AND +normalizedSource = ?`;

const SPENDING_SQL = `${selectTransactions('-amount')}
    AND +kind IN ('expense', 'refund', 'payment') AND COALESCE(categoryId, '') = ?
  UNION ALL
  SELECT 'namedPart', transactionId, part.id, date, accountId, currency,
    part.amount, part.categoryId, '', part.note, part.isOneOff
  FROM transactions CROSS JOIN named_parts AS part ON transactionId = transactions.id
  WHERE date BETWEEN ? AND ? AND part.categoryId = ?`;

/** Returns what makes up one line of a month's breakdown, newest first. */
export const queryMonthEntries = async (
  database: Database,
  month: Month,
  key: BreakdownKey,
  currency: string,
  lensConverter?: Converter,
): Promise<ConvertedFlows<MonthEntry>> => {
  const isIncome = 'normalizedSource' in key;
  const params = [
    `${month}-01`,
    `${month}-31`,
    isIncome ? key.normalizedSource : (key.categoryId ?? ''),
  ];
  const rows = await database.query<SqlRow<MonthEntry>>(
    `${isIncome ? INCOME_SQL : SPENDING_SQL} ORDER BY date DESC, transactionId DESC`,
    isIncome ? params : [...params, ...params],
  );
  const entries = rows.map(row => ({...row, isOneOff: row.isOneOff === 1}));
  return queryConvertedFlows(database, entries, currency, lensConverter);
};
