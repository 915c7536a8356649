import {
  getIdentityKey,
  type Product,
  type ProductDraft,
} from '@domain/prices/product';
import type {Database} from '@interfaces/database';
import {createPlaceholders, queryFirstRow, queryValue} from '../../sql';

export const PRODUCT_COLUMNS = `products.id, products.rootId,
  products.mergedIntoId, products.name, products.unit, products.currency,
  products.packSize, products.categoryId, products.intervalDays,
  products.nextPurchaseDay`;

/** A root product is tracked if any product merged into it is. */
export const IS_TRACKED =
  'products.id IN (SELECT rootId FROM products WHERE isTracked)';

/**
 * Takes the period's first day as its parameter. CROSS JOIN fixes the join
 * order, so that each product's period is read as one key range.
 */
export const PERIOD_PRICES = `products CROSS JOIN price_points
  ON productId = products.id AND date >= ?`;
export const PERIOD_PURCHASES = `${PERIOD_PRICES} AND spent > 0`;

export type PricedProduct = Product & {latestPrice: number | null};

export const LATEST_PRICE = `(SELECT pricePerUnit FROM price_points
  WHERE productId = products.id
  ORDER BY date DESC, time DESC, sourceId DESC LIMIT 1) AS latestPrice`;

const NAMES_PER_QUERY = 500;

/** Inlines integer ids, because a list of them may exceed the parameter limit. */
export const formatIdList = (ids: readonly number[]): string => ids.join(', ');

/** Reads a GROUP_CONCAT of numbers, which crosses the native bridge faster than rows. */
export const parseNumberList = (list: string | null): number[] =>
  JSON.parse(`[${list ?? ''}]`);

export const queryMaxId = async (
  database: Database,
  table: 'products' | 'receipt_items' | 'manual_prices',
): Promise<number> =>
  (await queryValue<number>(
    database,
    `SELECT MAX(id) AS value FROM ${table}`,
  )) ?? 0;

export const queryProduct = (
  database: Database,
  productId: number,
): Promise<Product | null> =>
  queryFirstRow(
    database,
    `SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = ?`,
    [productId],
  );

/** Returns every product that shares a root with `productId`, the root first. */
export const queryProductGroup = (
  database: Database,
  productId: number,
): Promise<Product[]> =>
  database.query(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE rootId = (SELECT rootId FROM products WHERE id = ?)
     ORDER BY id <> rootId, id`,
    [productId],
  );

/** Returns the stored products with the names of `drafts`, by identity key. */
export const queryProductsByIdentity = async (
  database: Database,
  drafts: readonly ProductDraft[],
  currency: string,
): Promise<Map<string, Product>> => {
  const names = drafts.map(draft => draft.identityName);
  const products = new Map<string, Product>();
  for (let index = 0; index < names.length; index += NAMES_PER_QUERY) {
    const chunk = names.slice(index, index + NAMES_PER_QUERY);
    // The unary plus keeps the planner off the index that starts with currency.
    const rows = await database.query<Product & ProductDraft>(
      `SELECT * FROM products
       WHERE identityName IN (${createPlaceholders(chunk.length)})
         AND +currency = ?`,
      [...chunk, currency],
    );
    rows.forEach(row => products.set(getIdentityKey(row), row));
  }
  return products;
};

export const queryProducts = (
  database: Database,
  productFilter: string,
): Promise<Product[]> =>
  database.query(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE ${productFilter} ORDER BY normalizedName`,
  );
