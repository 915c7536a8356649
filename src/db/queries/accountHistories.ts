import {addDays, findLatestDay, type Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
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

const queryHistory = async (
  database: Database,
  account: Account,
  fromDay: Day,
): Promise<AccountHistory> => {
  const [dailyTotals, earlierStatement] = await Promise.all([
    database.query<DailyTotal>(
      `SELECT date, netAmount, expenseAmount, refundAmount, spendingCount
      FROM daily_totals WHERE accountId = ? AND date >= ? ORDER BY date`,
      [account.id, fromDay],
    ),
    queryLastStatement(database, account.id, fromDay),
  ]);
  const statements = await queryStatementsFrom(
    database,
    account.id,
    earlierStatement?.date ?? fromDay,
  );
  return {account, dailyTotals, statements};
};

/** Reads only the rows that the runway needs on `firstDay` and every later day. */
export const queryAccountHistories = async (
  database: Database,
  accounts: readonly Account[],
  firstDay: Day,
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
      );
    }),
  );
};
