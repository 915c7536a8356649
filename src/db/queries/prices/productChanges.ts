import {predictNextPurchase} from '@domain/prices/nextPurchase';
import {
  createPurchasePoints,
  type PricePoint,
  type PurchaseLine,
} from '@domain/prices/pricePoint';
import type {Product} from '@domain/prices/product';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts, buildUpdate, queryValue} from '../../sql';
import {formatIdList, parseNumberList} from './products';

export interface ProductChange {
  before: Product;
  after: Product;
}

const formatProductIds = (products: readonly Product[]) =>
  formatIdList(products.map(product => product.id));

/** Moves the points whose source is a line or manual price of this product, and rescales them. */
const buildPointUpdates = ({before, after}: ProductChange): SqlStatement[] => {
  const sizeRatio = (after.packSize ?? 1) / (before.packSize ?? 1);
  if (sizeRatio === 1 && after.rootId === before.rootId) {
    return [];
  }
  // A typed price per kilo stays true; a change of unit keeps the pack's price.
  const manualRatio = after.unit === before.unit ? 1 : sizeRatio;
  const ids = [after.rootId, before.rootId, after.id];
  return [
    {
      sql: `UPDATE price_points SET quantity = quantity * ?,
          pricePerUnit = pricePerUnit / ?, logPrice = logPrice - ?, productId = ?
        WHERE productId = ? AND receiptId IS NOT NULL
          AND sourceId IN (SELECT id FROM receipt_items WHERE productId = ?)`,
      params: [sizeRatio, sizeRatio, Math.log(sizeRatio), ...ids],
    },
    {
      sql: `UPDATE price_points SET
          pricePerUnit = pricePerUnit / ?, logPrice = logPrice - ?, productId = ?
        WHERE productId = ? AND receiptId IS NULL
          AND sourceId IN (SELECT id FROM manual_prices WHERE productId = ?)`,
      params: [manualRatio, Math.log(manualRatio), ...ids],
    },
    {
      sql: 'UPDATE manual_prices SET pricePerUnit = pricePerUnit / ? WHERE productId = ?',
      params: [manualRatio, after.id],
    },
  ];
};

/**
 * Selects the receipts whose points cannot be moved or rescaled whole: those
 * with several of the products, or with a weighed line of a resized one.
 */
const buildMixedReceiptQuery = (changes: readonly ProductChange[]) => {
  const resizedProducts = changes
    .filter(({before, after}) => before.packSize !== after.packSize)
    .map(({after}) => after);
  return `SELECT receiptId FROM receipt_items
    WHERE productId IN (${formatProductIds(changes.map(({after}) => after))})
    GROUP BY +receiptId HAVING MIN(productId) < MAX(productId)
      OR MAX(unit <> 'pcs' AND productId IN (${formatProductIds(resizedProducts)}))`;
};

const queryMixedPoints = async (
  database: Database,
  products: readonly Product[],
  mixedReceiptQuery: string,
) => {
  const lines = await database.query<PurchaseLine & {productId: number}>(
    `SELECT receipt_items.id, productId, receiptId, quantity, unit, lineTotal,
       shopId, date, time
     FROM receipt_items CROSS JOIN receipts ON receipts.id = receiptId
     WHERE productId IN (${formatProductIds(products)})
       AND receiptId IN (${mixedReceiptQuery})`,
  );
  const productsById = new Map(products.map(product => [product.id, product]));
  for (const line of lines) {
    const {rootId, packSize} = productsById.get(line.productId)!;
    line.rootId = rootId;
    line.packSize = packSize;
  }
  return createPurchasePoints(lines);
};

const queryNextPurchase = async (
  database: Database,
  products: readonly Product[],
  rootId: number,
  mixedPoints: readonly PricePoint[],
) => {
  const group = products.filter(product => product.rootId === rootId);
  const dayList = await queryValue<string>(
    database,
    `SELECT GROUP_CONCAT(dayIndex) AS value FROM price_points
     WHERE productId IN (${formatProductIds(products)}) AND receiptId IS NOT NULL
       AND sourceId IN (SELECT id FROM receipt_items
         WHERE productId IN (${formatProductIds(group)}))`,
  );
  return predictNextPurchase(
    mixedPoints
      .filter(point => point.productId === rootId)
      .map(point => point.dayIndex)
      .concat(parseNumberList(dayList)),
  );
};

/**
 * Stores changed merges, units and pack sizes, and brings the price points and
 * next purchases in line with them. `changes` must cover whole merge groups.
 */
export const prepareProductChanges = async (
  database: Database,
  changes: readonly ProductChange[],
): Promise<SqlStatement[]> => {
  const products = changes.map(({after}) => after);
  const mixedReceiptQuery = buildMixedReceiptQuery(changes);
  const mixedPoints = await queryMixedPoints(
    database,
    products,
    mixedReceiptQuery,
  );
  const productUpdates = await Promise.all(
    products.map(async ({id, rootId, mergedIntoId, unit, packSize}) =>
      buildUpdate('products', id, {
        rootId,
        mergedIntoId,
        unit,
        packSize,
        ...(id === rootId
          ? await queryNextPurchase(database, products, id, mixedPoints)
          : predictNextPurchase([])),
      }),
    ),
  );
  return [
    {
      sql: `DELETE FROM price_points
        WHERE productId IN (${formatProductIds(products)})
          AND receiptId IN (${mixedReceiptQuery})`,
    },
    ...changes.flatMap(buildPointUpdates),
    ...buildInserts('price_points', mixedPoints),
    ...productUpdates,
  ];
};
