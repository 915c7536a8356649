import {
  findLatestDay,
  toMonth,
  type Day,
  type Month,
} from '@domain/calendar/day';
import type {Converter} from '@domain/money/rates';
import {
  calculateMonthBreakdown,
  type MonthBreakdown,
  type MonthFlow,
} from '@domain/reports/monthBreakdown';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryFlowConverter} from './convertedFlows';

// Sorting for GROUP BY is most of the cost, so spending and income each sort
// only their own columns. Only foreign amounts need a row per date, for its rate.
const SPENDING_SQL = `
  SELECT 'spending' AS type, COALESCE(categoryId, '') AS key,
    -SUM(amount) AS amount, currency, date, '' AS source
  FROM active_transactions
  WHERE kind IN ('expense', 'refund', 'payment') AND date BETWEEN ? AND ?
  GROUP BY categoryId, currency, CASE WHEN currency != ? THEN date END`;

// MIN(id) makes SQLite take `source` from the first entry of each group.
const INCOME_SQL = `
  SELECT 'income' AS type, normalizedSource AS key, SUM(amount) AS amount,
    currency, date, source, MIN(id) AS firstId
  FROM active_transactions
  WHERE kind = 'income' AND date BETWEEN ? AND ?
  GROUP BY normalizedSource, currency, CASE WHEN currency != ? THEN date END
  ORDER BY firstId`;

/** Matches the statements of `accounts.id` whose difference is spending. */
const IS_SPENDING_UPDATE_SQL = `accountId = accounts.id
  AND accounts.id NOT IN (SELECT id FROM loans)
  AND transactionId != (SELECT transactionId FROM statements
    WHERE accountId = accounts.id ORDER BY date, position LIMIT 1)`;

const UPDATES_SQL = `
  SELECT 'unexplained' AS type, '' AS key, -difference - namedAmount AS amount,
    currency, date, '' AS source, namedAmount
  FROM accounts CROSS JOIN statements
  WHERE date BETWEEN ? AND ? AND ${IS_SPENDING_UPDATE_SQL}`;

const NAMED_PARTS_SQL = `
  SELECT 'spending' AS type, categoryId AS key, amount, currency, date,
    '' AS source
  FROM accounts CROSS JOIN statements CROSS JOIN named_parts USING (transactionId)
  WHERE date BETWEEN ? AND ? AND ${IS_SPENDING_UPDATE_SQL}`;

/** Converts with `lensConverter` if given, else at the rate of each flow's date. */
export const queryMonthBreakdown = async (
  database: Database,
  month: Month,
  currency: string,
  lensConverter?: Converter,
): Promise<MonthBreakdown> => {
  const range: [Day, Day] = [`${month}-01`, `${month}-31`];
  const [spending, income, updates] = await Promise.all([
    database.query<MonthFlow>(SPENDING_SQL, [...range, currency]),
    database.query<MonthFlow>(INCOME_SQL, [...range, currency]),
    database.query<MonthFlow & {namedAmount: number}>(UPDATES_SQL, range),
  ]);
  const namedParts = updates.some(({namedAmount}) => namedAmount > 0)
    ? await database.query<MonthFlow>(NAMED_PARTS_SQL, range)
    : [];
  const flows = [...spending, ...income, ...updates, ...namedParts];
  const converter =
    lensConverter ?? (await queryFlowConverter(database, flows, currency));
  return calculateMonthBreakdown(month, flows, converter, currency);
};

const queryLatestDayOfKind = (database: Database, kind: string) =>
  queryValue<Day>(
    database,
    'SELECT date AS value FROM active_transactions WHERE kind = ? ORDER BY date DESC LIMIT 1',
    [kind],
  );

export const queryLatestIncomeMonth = async (
  database: Database,
): Promise<Month | null> => {
  const day = await queryLatestDayOfKind(database, 'income');
  return day && toMonth(day);
};

export const queryLatestSpendingMonth = async (
  database: Database,
): Promise<Month | null> => {
  const days = await Promise.all([
    ...['expense', 'refund', 'payment'].map(kind =>
      queryLatestDayOfKind(database, kind),
    ),
    queryValue<Day>(
      database,
      `SELECT MAX((SELECT date FROM statements
        WHERE difference != 0 AND ${IS_SPENDING_UPDATE_SQL}
        ORDER BY date DESC LIMIT 1)) AS value FROM accounts`,
    ),
  ]);
  const day = findLatestDay(days);
  return day && toMonth(day);
};
