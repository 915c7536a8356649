import {addDays, type Day} from '@domain/calendar/day';
import type {Product} from '@domain/prices/product';
import {listShopPrices, type ShopPrice} from '@domain/prices/shopPrices';
import type {Database} from '@interfaces/database';
import {queryPriceRecords} from './productDetail';
import {PRODUCT_COLUMNS, queryProduct} from './products';

export interface ProductOffer {
  product: Product;
  cheapestShop: ShopPrice | undefined;
}

export interface DueProducts {
  offers: ProductOffer[];
  hasMore: boolean;
}

export interface LikelyMatch {
  matchId: number;
  /** The newer product, which a merge folds into `target`. */
  source: ProductOffer;
  target: ProductOffer;
  matchCount: number;
}

const DUE_SOON_DAYS = 7;

const queryOffer = async (
  database: Database,
  product: Product,
): Promise<ProductOffer> => ({
  product,
  cheapestShop: listShopPrices(
    await queryPriceRecords(database, product.id),
  )[0],
});

/** A product overdue by more than its interval and a week is no longer being bought. */
export const queryDueProducts = async (
  database: Database,
  today: Day,
  rowLimit: number,
): Promise<DueProducts> => {
  const products = await database.query<Product>(
    `SELECT ${PRODUCT_COLUMNS},
       julianday(?) - julianday(nextPurchaseDay) AS overdueDays
     FROM products
     WHERE id = rootId AND nextPurchaseDay <= ?
       AND overdueDays <= MAX(intervalDays, ${DUE_SOON_DAYS})
     ORDER BY ABS(overdueDays), intervalDays, id LIMIT ${rowLimit + 1}`,
    [today, addDays(today, DUE_SOON_DAYS)],
  );
  return {
    offers: await Promise.all(
      products.slice(0, rowLimit).map(product => queryOffer(database, product)),
    ),
    hasMore: products.length > rowLimit,
  };
};

/** Returns the newest pair that is neither merged nor dismissed. */
export const queryLikelyMatch = async (
  database: Database,
): Promise<LikelyMatch | null> => {
  // A pair of roots can have several rows, and one dismissal applies to all of them.
  const matches = await database.query<{
    matchId: number;
    sourceId: number;
    targetId: number;
  }>(
    `SELECT MAX(product_matches.id) AS matchId,
       MAX(source.rootId, target.rootId) AS sourceId,
       MIN(source.rootId, target.rootId) AS targetId
     FROM product_matches
     CROSS JOIN products AS source ON source.id = productId
     CROSS JOIN products AS target ON target.id = candidateId
     WHERE source.rootId <> target.rootId AND source.unit = target.unit
     GROUP BY sourceId, targetId HAVING SUM(isDismissed) = 0
     ORDER BY matchId DESC`,
  );
  const [match] = matches;
  const source = match && (await queryProduct(database, match.sourceId));
  const target = match && (await queryProduct(database, match.targetId));
  if (!source || !target) {
    return null;
  }
  return {
    matchId: match.matchId,
    source: await queryOffer(database, source),
    target: await queryOffer(database, target),
    matchCount: matches.length,
  };
};
