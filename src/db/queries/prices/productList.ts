import type {Day} from '@domain/calendar/day';
import type {Converter} from '@domain/money/rates';
import type {Product} from '@domain/prices/product';
import type {Database} from '@interfaces/database';
import {queryValue} from '../../sql';
import {queryCurrencyWeights} from './currencyWeights';
import {PERIOD_PURCHASES, PRODUCT_COLUMNS} from './products';
import {buildSearchFilter} from './productSearch';

export const PRODUCT_SORTS = ['spent', 'frequent', 'recent', 'name'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export interface ProductListRequest {
  startDay: Day;
  searchText: string;
  sort: ProductSort;
  rowLimit: number;
}

/** Amounts are in major units. */
interface PeriodTotals {
  quantity: number;
  spent: number;
}

export type ListedProduct = Product & PeriodTotals;
export type UnitTotals = Pick<Product, 'currency' | 'unit'> &
  PeriodTotals & {productCount: number};

export interface ProductList {
  products: ListedProduct[];
  /** Over every matching product, not only the first `rowLimit`. */
  totals: UnitTotals[];
  hasAnyPurchase: boolean;
}

const ORDER_TERMS: Record<ProductSort, string> = {
  spent: 'SUM(price_points.spent) * weight DESC, SUM(price_points.spent) DESC',
  frequent: 'COUNT(*) DESC',
  recent: 'MAX(date) DESC',
  name: 'normalizedName',
};

export const queryHasAnyPurchase = async (
  database: Database,
): Promise<boolean> =>
  (await queryValue(
    database,
    'SELECT 1 AS value FROM price_points WHERE spent > 0 LIMIT 1',
  )) !== null;

export const queryProductList = async (
  database: Database,
  {startDay, searchText, sort, rowLimit}: ProductListRequest,
  converter: Converter,
): Promise<ProductList> => {
  const search = buildSearchFilter(searchText);
  const weights = [...(await queryCurrencyWeights(database, converter))];
  if (weights.length === 0) {
    return {products: [], totals: [], hasAnyPurchase: false};
  }
  const [products, totals, hasAnyPurchase] = await Promise.all([
    database.query<ListedProduct>(
      `SELECT ${PRODUCT_COLUMNS}, SUM(quantity) AS quantity, SUM(spent) AS spent,
         CASE currency ${'WHEN ? THEN CAST(? AS REAL) '.repeat(weights.length)} END AS weight
       FROM ${PERIOD_PURCHASES} WHERE ${search.sql} GROUP BY products.id
       ORDER BY ${ORDER_TERMS[sort]}, products.id LIMIT ${rowLimit}`,
      [...weights.flat(), startDay, ...search.params],
    ),
    // Summing by product first avoids sorting every price by currency and unit.
    database.query<UnitTotals>(
      `SELECT currency, unit, SUM(quantity) AS quantity, SUM(spent) AS spent,
         COUNT(*) AS productCount
       FROM (SELECT currency, unit, SUM(quantity) AS quantity, SUM(spent) AS spent
         FROM ${PERIOD_PURCHASES} WHERE ${search.sql} GROUP BY products.id)
       GROUP BY currency, unit ORDER BY unit, productCount DESC`,
      [startDay, ...search.params],
    ),
    queryHasAnyPurchase(database),
  ]);
  return {products, totals, hasAnyPurchase};
};
