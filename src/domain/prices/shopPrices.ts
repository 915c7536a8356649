import type {Day} from '../calendar/day';
import {groupBy} from '../collections';
import type {PricePoint} from './pricePoint';

export type PriceRecord = Omit<PricePoint, 'time' | 'dayIndex' | 'logPrice'> & {
  shopName: string | null;
};

export interface ShopPrice {
  shopId: string;
  shopName: string;
  latestPrice: number;
  latestDay: Day;
  purchaseCount: number;
  /** How much dearer than the cheapest shop; null when there is no other shop. */
  difference: number | null;
}

/** Returns each shop's latest price, cheapest first. `records` are one product's, newest first. */
export const listShopPrices = (
  records: readonly PriceRecord[],
): ShopPrice[] => {
  const shops = [...groupBy(records, record => record.shopId).values()]
    .flatMap(shopRecords => {
      const {shopId, shopName, pricePerUnit, date} = shopRecords[0]!;
      if (shopId === null || shopName === null) {
        return [];
      }
      return {
        shopId,
        shopName,
        latestPrice: pricePerUnit,
        latestDay: date,
        purchaseCount: shopRecords.filter(record => record.receiptId).length,
      };
    })
    .sort((left, right) => left.latestPrice - right.latestPrice);
  return shops.map(shop => ({
    ...shop,
    difference:
      shops.length > 1 ? shop.latestPrice / shops[0]!.latestPrice - 1 : null,
  }));
};

/** Shops with equal prices are all the cheapest. */
export const isCheapest = ({difference}: ShopPrice): boolean =>
  difference !== null && difference < 1e-9;
