import {addDays, findLatestDay, type Month} from '@domain/calendar/day';
import {getUnexplainedAmount} from '@domain/history/historyLine';
import type {Account} from '@domain/ledger/account';
import {compareSortKeys, type Statement} from '@domain/ledger/transaction';
import {MAX_DAY, MIN_DAY} from '@domain/limits';
import type {Money} from '@domain/money/money';
import type {Converter} from '@domain/money/rates';
import {BURN_WINDOW_DAYS} from '@domain/runway/burn';
import type {Database} from '@interfaces/database';
import {queryAccounts} from './accounts';
import {queryConvertedFlows, type ConvertedFlows} from './convertedFlows';
import {queryLastStatement} from './statements';

/** `amount` is what is left to name, or negative for a rise. */
export type UnexplainedUpdate = Statement & Money;

/** The range ends with the latest update, so it is not empty after a long absence. */
const queryRecentRange = async (database: Database, accounts: Account[]) => {
  const updateDays = await Promise.all(
    accounts.map(async ({id, openingId}) => {
      const statement = await queryLastStatement(database, id);
      return statement?.transactionId === openingId ? null : statement?.date;
    }),
  );
  return [
    addDays(findLatestDay(updateDays) ?? MIN_DAY, -BURN_WINDOW_DAYS),
    MAX_DAY,
  ];
};

const queryAccountUpdates = async (
  database: Database,
  {id, openingId, currency}: Account,
  range: string[],
): Promise<UnexplainedUpdate[]> => {
  const statements = await database.query<Statement>(
    `SELECT * FROM statements
    WHERE accountId = ? AND date BETWEEN ? AND ? AND transactionId != ? AND difference != 0`,
    [id, ...range, openingId],
  );
  return statements.map(statement => ({
    ...statement,
    currency,
    amount: getUnexplainedAmount(statement),
  }));
};

/** Returns the updates that found a difference in `month`, or recently, newest first. */
export const queryUnexplainedUpdates = async (
  database: Database,
  month: Month | undefined,
  currency: string,
  lensConverter?: Converter,
): Promise<ConvertedFlows<UnexplainedUpdate>> => {
  const accounts = (await queryAccounts(database)).filter(({loan}) => !loan);
  const range = month
    ? [`${month}-01`, `${month}-31`]
    : await queryRecentRange(database, accounts);
  const updateLists = await Promise.all(
    accounts.map(account => queryAccountUpdates(database, account, range)),
  );
  const updates = updateLists.flat().sort(compareSortKeys).reverse();
  return queryConvertedFlows(database, updates, currency, lensConverter);
};
