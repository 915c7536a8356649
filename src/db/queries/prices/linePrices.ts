import type {Day} from '@domain/calendar/day';
import {
  getPriceMark,
  type EarlierPrices,
  type PriceMark,
} from '@domain/prices/priceMark';
import {getMeasuredQuantity, hasPrice} from '@domain/prices/pricePoint';
import {
  draftProduct,
  getIdentityKey,
  type TillItem,
} from '@domain/prices/product';
import type {Unit} from '@domain/receipts/resolvedReceipt';
import type {Database} from '@interfaces/database';
import {formatIdList, queryProductsByIdentity} from './products';

export interface LinePrice {
  /** Null until a receipt with this product is saved. */
  productId: number | null;
  unit: Unit;
  pricePerUnit: number;
  mark: PriceMark;
}

// A receipt that is not stored, or has no time, counts as the last of its date.
const EARLIER_PURCHASE = `receiptId <> ? AND date <= ? AND (date < ?
  OR time <= COALESCE((SELECT time FROM receipts WHERE id = ?), '24:00'))`;

const queryEarlierPrices = async (
  database: Database,
  rootIds: number[],
  date: Day,
  receiptId: string,
) => {
  const filterParams = [receiptId, date, date, receiptId];
  const rows = await database.query<EarlierPrices & {productId: number}>(
    `SELECT productId, MIN(pricePerUnit) AS lowestPrice,
       COUNT(*) AS purchaseCount,
       (SELECT pricePerUnit FROM price_points
         WHERE productId = point.productId AND ${EARLIER_PURCHASE}
         ORDER BY date DESC, time DESC, sourceId DESC LIMIT 1) AS lastPrice
     FROM price_points AS point
     WHERE productId IN (${formatIdList(rootIds)}) AND ${EARLIER_PURCHASE}
     GROUP BY productId`,
    [...filterParams, ...filterParams],
  );
  return new Map(rows.map(row => [row.productId, row]));
};

/** Compares each of `items` with its previous purchase; null for a line with no price. */
export const queryLinePrices = async (
  database: Database,
  items: readonly TillItem[],
  currency: string,
  date: Day,
  receiptId = '',
): Promise<(LinePrice | null)[]> => {
  const drafts = items.map(item => draftProduct(item, currency));
  const products = await queryProductsByIdentity(database, drafts, currency);
  const rootIds = [...products.values()].map(product => product.rootId);
  const earlierPricesByRootId = await queryEarlierPrices(
    database,
    rootIds,
    date,
    receiptId,
  );
  return items.map((item, index) => {
    if (!hasPrice(item)) {
      return null;
    }
    const draft = drafts[index]!;
    const product = products.get(getIdentityKey(draft));
    const {unit, packSize} = product ?? draft;
    const pricePerUnit = item.lineTotal / getMeasuredQuantity(item, packSize);
    return {
      productId: product?.rootId ?? null,
      unit,
      pricePerUnit,
      mark: getPriceMark(
        pricePerUnit,
        product && earlierPricesByRootId.get(product.rootId),
      ),
    };
  });
};
