import type {Month} from '@domain/calendar/day';
import {
  calculateMonthBreakdown,
  type MonthBreakdown,
  type MonthFlow,
} from '@domain/reports/monthBreakdown';
import type {Database} from '@interfaces/database';
import {queryConverter} from './rates';

// Only foreign amounts need a row per date, for that date's rate. MIN(id) makes
// SQLite take `source` from the first entry of each group.
const LOGGED_FLOWS_SQL = `
  SELECT CASE kind WHEN 'income' THEN 'income' ELSE 'spending' END AS type,
    CASE kind WHEN 'income' THEN normalizedSource
      ELSE COALESCE(categoryId, '') END AS key,
    SUM(CASE kind WHEN 'income' THEN amount ELSE -amount END) AS amount,
    currency, date, source, MIN(id) AS firstId
  FROM active_transactions
  WHERE date BETWEEN ? AND ?
    AND +kind IN ('income', 'expense', 'refund', 'payment')
  GROUP BY type, key, currency, CASE currency WHEN ? THEN '' ELSE date END
  ORDER BY firstId`;

const MONTH_UPDATES_SQL = `
  SELECT transactionId, date, difference, currency
  FROM accounts CROSS JOIN statements
  WHERE accountId = accounts.id AND date BETWEEN ? AND ?
    AND accounts.id NOT IN (SELECT id FROM loans)
    AND transactionId != (SELECT transactionId FROM statements
      WHERE accountId = accounts.id ORDER BY date, position LIMIT 1)`;

const RECONCILED_FLOWS_SQL = `
  SELECT 'fall' AS type, '' AS key, -difference AS amount, currency, date,
    '' AS source
  FROM (${MONTH_UPDATES_SQL})
  UNION ALL
  SELECT 'namedPart', categoryId, amount, currency, date, ''
  FROM (${MONTH_UPDATES_SQL}) CROSS JOIN named_parts USING (transactionId)`;

export const queryMonthBreakdown = async (
  database: Database,
  month: Month,
  homeCurrency: string,
): Promise<MonthBreakdown> => {
  const range = [`${month}-01`, `${month}-31`] as const;
  const flowLists = await Promise.all([
    database.query<MonthFlow>(LOGGED_FLOWS_SQL, [...range, homeCurrency]),
    database.query<MonthFlow>(RECONCILED_FLOWS_SQL, [...range, ...range]),
  ]);
  const flows = flowLists.flat();
  const converter = await queryConverter(
    database,
    [homeCurrency, ...flows.map(({currency}) => currency)],
    ...range,
  );
  return calculateMonthBreakdown(flows, converter, homeCurrency);
};
