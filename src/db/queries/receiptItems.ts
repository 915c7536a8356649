import {toDayIndex} from '@domain/calendar/day';
import {predictNextPurchase} from '@domain/prices/nextPurchase';
import {createPurchasePoints, type Purchase} from '@domain/prices/pricePoint';
import {
  createProductRow,
  draftProduct,
  getIdentityKey,
  LINE_TOTAL_SCALE,
  scaleLineTotal,
  type Product,
} from '@domain/prices/product';
import type {ResolvedItem} from '@domain/receipts/resolvedReceipt';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts, buildUpdate, queryValue} from '../sql';
import {prepareMatchInserts} from './prices/matchCandidates';
import {
  formatIdList,
  parseNumberList,
  queryMaxId,
  queryProductsByIdentity,
} from './prices/products';

export interface ReceiptItemsInput extends Purchase {
  currency: string;
  items: readonly ResolvedItem[];
}

/** Returns the product of each item, and those among them that are not stored yet. */
const resolveProducts = async (
  database: Database,
  {items, currency}: ReceiptItemsInput,
) => {
  const drafts = items.map(item => draftProduct(item, currency));
  const [storedProducts, maxId] = await Promise.all([
    queryProductsByIdentity(database, drafts, currency),
    queryMaxId(database, 'products'),
  ]);
  const newProducts = new Map<string, ReturnType<typeof createProductRow>>();
  const products = drafts.map(draft => {
    const key = getIdentityKey(draft);
    if (!storedProducts.has(key) && !newProducts.has(key)) {
      newProducts.set(
        key,
        createProductRow(draft, maxId + newProducts.size + 1),
      );
    }
    return storedProducts.get(key) ?? newProducts.get(key)!;
  });
  return {products, newProducts: [...newProducts.values()]};
};

/** Predicts from the purchases on other receipts than `receiptId`, plus `addedDayIndexes`. */
const prepareNextPurchaseUpdates = async (
  database: Database,
  rootIds: number[],
  receiptId: string,
  addedDayIndexes: number[],
) => {
  const rows = await database.query<{id: number; dayList: string | null}>(
    `SELECT id, (SELECT GROUP_CONCAT(dayIndex) FROM price_points
       WHERE productId = products.id AND receiptId <> ?) AS dayList
     FROM products WHERE id IN (${formatIdList(rootIds)})`,
    [receiptId],
  );
  return rows.map(({id, dayList}) => {
    const dayIndexes = addedDayIndexes.concat(parseNumberList(dayList));
    return buildUpdate('products', id, predictNextPurchase(dayIndexes));
  });
};

/**
 * Stores a receipt's lines, products and prices. The statements must follow the
 * receipt's own row. They allocate ids, so a batch can store only one receipt.
 */
export const prepareReceiptItemInserts = async (
  database: Database,
  input: ReceiptItemsInput,
): Promise<SqlStatement[]> => {
  const {receiptId, shopId, date, time, items} = input;
  const [{products, newProducts}, maxItemId] = await Promise.all([
    resolveProducts(database, input),
    queryMaxId(database, 'receipt_items'),
  ]);
  const itemRows = items.map((item, index) => ({
    id: maxItemId + index + 1,
    receiptId,
    productId: products[index]!.id,
    name: item.name.trim(),
    quantity: item.quantity,
    unit: item.unit,
    unitPrice: item.unitPrice,
    lineTotal: scaleLineTotal(item.lineTotal),
  }));
  const points = createPurchasePoints(
    itemRows.map((row, index) => {
      const {rootId, packSize} = products[index]!;
      return {...row, rootId, packSize, shopId, date, time};
    }),
  );
  const rootIds = points.map(point => point.productId);
  return [
    ...buildInserts('products', newProducts),
    ...buildInserts('receipt_items', itemRows),
    ...buildInserts('price_points', points),
    ...(await prepareMatchInserts(database, newProducts, shopId)),
    ...(await prepareNextPurchaseUpdates(database, rootIds, receiptId, [
      toDayIndex(date),
    ])),
  ];
};

/**
 * Removes a receipt's lines and prices, and the products that nothing else
 * refers to. The statements must precede the deletion of the receipt's row.
 */
export const prepareReceiptItemDeletes = async (
  database: Database,
  receiptId: string,
): Promise<SqlStatement[]> => {
  const params = [receiptId];
  const products = await database.query<Pick<Product, 'id' | 'rootId'>>(
    `SELECT id, rootId FROM products
     WHERE id IN (SELECT productId FROM receipt_items WHERE receiptId = ?)`,
    params,
  );
  const rootIds = products.map(product => product.rootId);
  return [
    {
      sql: `DELETE FROM price_points
        WHERE productId IN (${formatIdList(rootIds)}) AND receiptId = ?`,
      params,
    },
    {sql: 'DELETE FROM receipt_items WHERE receiptId = ?', params},
    ...(await prepareNextPurchaseUpdates(database, rootIds, receiptId, [])),
    {
      sql: `DELETE FROM products
        WHERE id IN (${formatIdList(products.map(product => product.id))})
          AND NOT isTracked
          AND NOT EXISTS (SELECT 1 FROM receipt_items WHERE productId = products.id)
          AND NOT EXISTS (SELECT 1 FROM manual_prices WHERE productId = products.id)
          AND NOT EXISTS (SELECT 1 FROM products AS merged
            WHERE merged.rootId = products.rootId AND merged.id <> products.id)`,
    },
  ];
};

/** Returns the lines in printed order, with amounts in major units. */
export const queryReceiptItems = (
  database: Database,
  receiptId: string,
): Promise<ResolvedItem[]> =>
  database.query(
    `SELECT name, quantity, unit, unitPrice,
       CAST(lineTotal AS REAL) / ${LINE_TOTAL_SCALE} AS lineTotal
     FROM receipt_items WHERE receiptId = ? ORDER BY id`,
    [receiptId],
  );

/** Returns the product category that the receipt spent most on, if any has one. */
export const queryReceiptCategoryId = (
  database: Database,
  receiptId: string,
): Promise<string | null> =>
  queryValue<string>(
    database,
    `SELECT root.categoryId AS value FROM receipt_items
     JOIN products AS product ON product.id = receipt_items.productId
     JOIN products AS root ON root.id = product.rootId
     WHERE receiptId = ? AND root.categoryId IS NOT NULL
     GROUP BY root.categoryId ORDER BY SUM(lineTotal) DESC LIMIT 1`,
    [receiptId],
  );
