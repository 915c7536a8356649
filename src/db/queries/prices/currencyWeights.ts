import type {Converter} from '@domain/money/rates';
import {toMoney} from '@domain/prices/toMoney';
import type {Database} from '@interfaces/database';

/**
 * Returns the relative worth of one major unit of each product currency. It is
 * null for a currency with no rate to the one that most products have.
 */
export const queryCurrencyWeights = async (
  database: Database,
  converter: Converter,
): Promise<Map<string, number | null>> => {
  const rows = await database.query<{currency: string}>(
    'SELECT currency FROM products GROUP BY currency ORDER BY COUNT(*) DESC',
  );
  return new Map(
    rows.map(({currency}) => [
      currency,
      converter.convertMoney(toMoney(1, currency), rows[0]!.currency),
    ]),
  );
};
