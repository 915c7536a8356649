import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import {compareSortKeys, type SortKey} from '@domain/ledger/transaction';
import type {Database} from '@interfaces/database';
import {queryFirstRow, queryValue} from '../sql';
import {queryClosingBalance} from './ledgerPlan';
import {queryStatement} from './statements';

/** The ledger's balance that a statement is reconciled against. */
export interface BookBalance {
  balance: number;
  previousStatementDay: Day;
}

/**
 * Returns the balance before a statement dated `date`, which replaces
 * `correctedId` if given. Null if that statement would be the opening.
 */
export const queryBookBalance = async (
  database: Database,
  account: Account,
  date: Day,
  correctedId: number | null,
): Promise<BookBalance | null> => {
  const correctedStatement =
    correctedId === null ? null : await queryStatement(database, correctedId);
  const keepsPosition = correctedStatement?.date === date;
  const previousStatement = await queryFirstRow<SortKey>(
    database,
    `SELECT date, position FROM statements
     WHERE accountId = ? AND transactionId != ?
       AND date <= ? AND (date < ? OR position < ?)
     ORDER BY date DESC, position DESC LIMIT 1`,
    [
      account.id,
      correctedId ?? 0,
      date,
      date,
      keepsPosition ? correctedStatement.position : Number.MAX_SAFE_INTEGER,
    ],
  );
  if (!previousStatement) {
    return null;
  }
  const storedBalance = keepsPosition
    ? correctedStatement.statedBalance
    : await queryClosingBalance(database, account, date);
  // A statement after the corrected one would absorb its withdrawn difference.
  const includesCorrected =
    correctedStatement !== null &&
    correctedStatement.date <= date &&
    compareSortKeys(previousStatement, correctedStatement) < 0;
  return {
    balance:
      storedBalance - (includesCorrected ? correctedStatement.difference : 0),
    previousStatementDay: previousStatement.date,
  };
};

export const queryLastLineDay = (
  database: Database,
  accountId: string,
): Promise<Day | null> =>
  queryValue<Day>(
    database,
    'SELECT MAX(date) AS value FROM daily_totals WHERE accountId = ?',
    [accountId],
  );
