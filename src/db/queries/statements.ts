import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import type {Statement} from '@domain/ledger/transaction';
import {MAX_DAY} from '@domain/limits';
import type {Database} from '@interfaces/database';
import {queryFirstRow} from '../sql';

export const queryStatement = (
  database: Database,
  transactionId: number,
): Promise<Statement | null> =>
  queryFirstRow(database, 'SELECT * FROM statements WHERE transactionId = ?', [
    transactionId,
  ]);

export const queryStatementsFrom = (
  database: Database,
  accountId: string,
  fromDay: Day,
  toDay: Day = MAX_DAY,
): Promise<Statement[]> =>
  database.query(
    `SELECT * FROM statements WHERE accountId = ? AND date BETWEEN ? AND ?
    ORDER BY date, position`,
    [accountId, fromDay, toDay],
  );

/** Returns the last opening or update dated on or before `day`. */
export const queryLastStatement = (
  database: Database,
  accountId: string,
  day: Day = MAX_DAY,
): Promise<Statement | null> =>
  queryFirstRow(
    database,
    `SELECT * FROM statements WHERE accountId = ? AND date <= ?
    ORDER BY date DESC, position DESC LIMIT 1`,
    [accountId, day],
  );

/**
 * Tells whether an entry dated `day` can be "already in that day's balance".
 * A correction passes its `entryPosition`, which may precede the update anyway.
 */
export const queryHasUpdateOn = async (
  database: Database,
  accounts: readonly Account[],
  day: Day,
  entryPosition = Infinity,
): Promise<boolean> => {
  for (const {id, openingId} of accounts) {
    const statement = await queryLastStatement(database, id, day);
    if (
      statement?.date === day &&
      statement.transactionId !== openingId &&
      statement.position < entryPosition
    ) {
      return true;
    }
  }
  return false;
};
