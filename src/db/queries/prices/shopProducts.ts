import type {Day} from '@domain/calendar/day';
import {getPeriodStartDay} from '@domain/prices/period';
import type {Product} from '@domain/prices/product';
import {getCrossShopMedian} from '@domain/prices/shopComparison';
import type {Database} from '@interfaces/database';
import {queryProductChunkFilters} from './productChunks';
import {queryProducts} from './products';
import {queryShopPurchases} from './shopPurchases';

export interface ComparedProduct {
  product: Product;
  medianPrice: number;
  /** Relative to the cross-shop median; −0.1 is 10% cheaper. */
  difference: number;
}

/** Returns the products that a shop shares with others, largest difference first. */
export const queryShopProducts = async (
  database: Database,
  shopId: string,
  today: Day,
): Promise<ComparedProduct[]> => {
  const startDay = getPeriodStartDay('year', today);
  const comparedProducts: ComparedProduct[] = [];
  for (const productFilter of await queryProductChunkFilters(database)) {
    const [products, purchasesByProduct] = await Promise.all([
      queryProducts(database, productFilter),
      queryShopPurchases(database, productFilter, startDay),
    ]);
    const productsById = new Map(
      products.map(product => [product.id, product]),
    );
    for (const purchases of purchasesByProduct) {
      const inShop = purchases.find(shop => shop.shopId === shopId);
      const product = inShop && productsById.get(inShop.productId);
      const crossShopMedian = product && getCrossShopMedian(purchases);
      if (crossShopMedian) {
        const {medianPrice} = inShop;
        const difference = medianPrice / crossShopMedian - 1;
        comparedProducts.push({product, medianPrice, difference});
      }
    }
  }
  return comparedProducts.sort(
    (left, right) => Math.abs(right.difference) - Math.abs(left.difference),
  );
};
