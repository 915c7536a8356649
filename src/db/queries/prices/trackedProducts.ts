import {MIN_DAY} from '@domain/limits';
import {calculateInflation} from '@domain/prices/inflation';
import {calculateTrend, type Trend} from '@domain/prices/trend';
import type {Database} from '@interfaces/database';
import {
  IS_TRACKED,
  LATEST_PRICE,
  PRODUCT_COLUMNS,
  type PricedProduct,
} from './products';
import {querySeriesFits} from './seriesFits';

export type TrackedProduct = PricedProduct & {trend: Trend | null};

export interface TrackedInflation {
  trend: Trend | null;
  products: TrackedProduct[];
}

export const queryTrackedInflation = async (
  database: Database,
): Promise<TrackedInflation> => {
  const [rows, fits] = await Promise.all([
    database.query<PricedProduct>(
      `SELECT ${PRODUCT_COLUMNS}, ${LATEST_PRICE} FROM products
       WHERE ${IS_TRACKED} ORDER BY normalizedName`,
    ),
    querySeriesFits(database, {
      productFilter: IS_TRACKED,
      startDay: MIN_DAY,
      includesManualPrices: true,
    }),
  ]);
  const products = rows.map(row => ({
    ...row,
    trend: calculateTrend(fits.get(row.id) ?? []),
  }));
  const inflation = calculateInflation(
    products.flatMap(({id, trend}) =>
      trend ? {productId: id, trend, weight: 1} : [],
    ),
  );
  return {trend: inflation.trend, products};
};
