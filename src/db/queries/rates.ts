import type {Day} from '@domain/calendar/day';
import {MAX_DAY} from '@domain/limits';
import {
  createConverter,
  FEED_BASE_CURRENCY,
  type Converter,
  type Rate,
  type StoredRate,
} from '@domain/money/rates';
import type {Database} from '@interfaces/database';
import type {SqlRow} from '../sql';

export const queryLatestRates = async (
  database: Database,
): Promise<StoredRate[]> => {
  // The recursion seeks from one currency to the next; GROUP BY would scan every day.
  const rows = await database.query<SqlRow<StoredRate>>(
    `WITH RECURSIVE codes (code) AS (
      SELECT MIN(currency) FROM rates
      UNION ALL
      SELECT (SELECT MIN(currency) FROM rates WHERE currency > code)
      FROM codes WHERE code IS NOT NULL
    )
    SELECT currency, date, base, rate, fetchedAt, isManual
    FROM codes CROSS JOIN rates
    WHERE currency = code
      AND date = (SELECT MAX(date) FROM rates WHERE currency = code)`,
  );
  return rows.map(row => ({...row, isManual: row.isManual === 1}));
};

/** Includes the rate in force on `fromDay`, and at least the earliest one. */
const queryRateHistory = (
  database: Database,
  currency: string,
  fromDay: Day,
  toDay: Day,
) =>
  database.query<Rate>(
    `SELECT currency, date, base, rate FROM rates
    WHERE currency = ?
      AND date >= COALESCE((SELECT MAX(date) FROM rates WHERE currency = ? AND date <= ?), '')
      AND date <= MAX(?, (SELECT MIN(date) FROM rates WHERE currency = ?))
    ORDER BY date`,
    [currency, currency, fromDay, toDay, currency],
  );

/** Returns a converter between `currencies`, valid from `fromDay` to `toDay`. */
export const queryConverter = async (
  database: Database,
  currencies: readonly string[],
  fromDay: Day,
  toDay: Day = MAX_DAY,
): Promise<Converter> => {
  const requiredCurrencies = new Set(currencies);
  if (requiredCurrencies.size < 2) {
    return createConverter([]);
  }
  const histories: Rate[][] = [];
  // The set grows during iteration when a manual rate has another base.
  for (const currency of requiredCurrencies) {
    if (currency !== FEED_BASE_CURRENCY) {
      const history = await queryRateHistory(
        database,
        currency,
        fromDay,
        toDay,
      );
      history.forEach(({base}) => requiredCurrencies.add(base));
      histories.push(history);
    }
  }
  return createConverter(histories.flat());
};
