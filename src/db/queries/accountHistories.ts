import {addDays, findLatestDay, type Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import {MAX_DAY} from '@domain/limits';
import type {AccountHistory, DailyTotal} from '@domain/runway/accountHistory';
import {BURN_WINDOW_DAYS, isEverydayAccount} from '@domain/runway/burn';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryLastStatement, queryStatementsFrom} from './statements';

const queryLastActivity = async (
  database: Database,
  account: Account,
  day: Day,
) => {
  const [statement, spendingDay] = await Promise.all([
    queryLastStatement(database, account.id, day),
    queryValue<Day>(
      database,
      `SELECT date AS value FROM daily_totals
      WHERE accountId = ? AND date <= ? AND spendingCount > 0
      ORDER BY date DESC LIMIT 1`,
      [account.id, day],
    ),
  ]);
  const isUpdate =
    statement !== null && statement.date > account.openingDay && !account.loan;
  return {account, spendingDay, updateDay: isUpdate ? statement.date : null};
};

const queryBalanceOn = async (
  database: Database,
  {id, balance}: Account,
  day: Day,
) => {
  const laterAmount = await queryValue<number>(
    database,
    'SELECT SUM(netAmount) AS value FROM daily_totals WHERE accountId = ? AND date > ?',
    [id, day],
  );
  return balance - (laterAmount ?? 0);
};

const queryHistory = async (
  database: Database,
  account: Account,
  fromDay: Day,
  toDay: Day,
): Promise<AccountHistory> => {
  const [dailyTotals, earlierStatement, balance] = await Promise.all([
    database.query<DailyTotal>(
      `SELECT date, netAmount, expenseAmount, refundAmount, spendingCount
      FROM daily_totals WHERE accountId = ? AND date BETWEEN ? AND ? ORDER BY date`,
      [account.id, fromDay, toDay],
    ),
    queryLastStatement(database, account.id, fromDay),
    toDay === MAX_DAY
      ? account.balance
      : queryBalanceOn(database, account, toDay),
  ]);
  const statements = await queryStatementsFrom(
    database,
    account.id,
    earlierStatement?.date ?? fromDay,
    toDay,
  );
  return {account: {...account, balance}, dailyTotals, statements};
};

/** Reads only the rows that the runway needs from `firstDay` to `lastDay`. */
export const queryAccountHistories = async (
  database: Database,
  accounts: readonly Account[],
  firstDay: Day,
  lastDay: Day,
): Promise<AccountHistory[]> => {
  const activities = await Promise.all(
    accounts.map(account => queryLastActivity(database, account, firstDay)),
  );
  const activityDay = findLatestDay(
    activities.flatMap(({spendingDay, updateDay}) => [spendingDay, updateDay]),
  );
  return Promise.all(
    activities.map(({account, updateDay}) => {
      const paceDay = isEverydayAccount(account, firstDay) ? updateDay : null;
      const windowEndDay = paceDay ?? activityDay ?? firstDay;
      return queryHistory(
        database,
        account,
        addDays(windowEndDay, -BURN_WINDOW_DAYS),
        lastDay,
      );
    }),
  );
};
