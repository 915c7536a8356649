import type {Day} from '@domain/calendar/day';
import {sumBy} from '@domain/collections';
import type {Product} from '@domain/prices/product';
import {
  listShopPrices,
  type PriceRecord,
  type ShopPrice,
} from '@domain/prices/shopPrices';
import {calculateTrend, type SeriesFit, type Trend} from '@domain/prices/trend';
import type {Database} from '@interfaces/database';
import {IS_TRACKED, queryProductGroup, queryProducts} from './products';
import {querySeriesFits} from './seriesFits';

export interface ProductDetail {
  product: Product;
  mergedProducts: Product[];
  isTracked: boolean;
  /** Over all time. */
  shopPrices: ShopPrice[];
  purchaseDayCount: number;
  /** Newest first. This field and the following ones cover only the period. */
  records: PriceRecord[];
  quantity: number;
  spent: number;
  fits: SeriesFit[];
  trend: Trend | null;
}

export const queryPriceRecords = (
  database: Database,
  rootId: number,
): Promise<PriceRecord[]> =>
  database.query(
    `SELECT productId, date, sourceId, receiptId, shopId, quantity, spent,
       pricePerUnit, shops.name AS shopName
     FROM price_points LEFT JOIN shops ON shops.id = shopId
     WHERE productId = ? ORDER BY date DESC, time DESC, sourceId DESC`,
    [rootId],
  );

/** Describes the root of `productId`. Returns null if the product no longer exists. */
export const queryProductDetail = async (
  database: Database,
  productId: number,
  startDay: Day,
): Promise<ProductDetail | null> => {
  const [product, ...mergedProducts] = await queryProductGroup(
    database,
    productId,
  );
  if (!product) {
    return null;
  }
  const productFilter = `products.id = ${product.id}`;
  const [allRecords, fitsByProduct, trackedProducts] = await Promise.all([
    queryPriceRecords(database, product.id),
    querySeriesFits(database, {
      productFilter,
      startDay,
      includesManualPrices: true,
    }),
    queryProducts(database, `${productFilter} AND ${IS_TRACKED}`),
  ]);
  const allPurchases = allRecords.filter(record => record.receiptId !== null);
  const purchases = allPurchases.filter(record => record.date >= startDay);
  const fits = fitsByProduct.get(product.id) ?? [];
  return {
    product,
    mergedProducts,
    isTracked: trackedProducts.length > 0,
    shopPrices: listShopPrices(allRecords),
    purchaseDayCount: new Set(allPurchases.map(record => record.date)).size,
    records: allRecords.filter(record => record.date >= startDay),
    quantity: sumBy(purchases, record => record.quantity),
    spent: sumBy(purchases, record => record.spent),
    fits,
    trend: calculateTrend(fits),
  };
};
