import {findEarliestDay, type Day} from '@domain/calendar/day';
import {getPeriodStartDay} from '@domain/prices/period';
import {
  addProductToMarket,
  calculatePriceIndex,
  countBasketMonths,
  type Market,
  type ShopTotals,
} from '@domain/prices/shopComparison';
import type {Database} from '@interfaces/database';
import {queryProductChunkFilters} from './productChunks';
import {queryShopPurchases} from './shopPurchases';

export interface PricedShop {
  id: string;
  name: string;
  firstPurchaseDay: Day;
}

export interface ComparedShop extends PricedShop, ShopTotals {
  currency: string;
  index: number | null;
  /** A month of the products priced here, in major units. */
  basketCost: number;
  /** The products in the whole basket of this currency. */
  productCount: number;
}

/** Returns the shops with a receipt price in the last year. */
export const queryPricedShops = (
  database: Database,
  today: Day,
): Promise<PricedShop[]> =>
  database.query(
    `SELECT id, name, (SELECT date FROM receipts
         WHERE shopId = shops.id AND date >= ?
           AND EXISTS (SELECT 1 FROM receipt_items
             WHERE receiptId = receipts.id AND quantity > 0 AND lineTotal > 0)
         ORDER BY date LIMIT 1) AS firstPurchaseDay
     FROM shops WHERE firstPurchaseDay IS NOT NULL ORDER BY normalizedName`,
    [getPeriodStartDay('year', today)],
  );

const queryMarkets = async (database: Database, startDay: Day) => {
  const markets = new Map<string, Market>();
  for (const productFilter of await queryProductChunkFilters(database)) {
    const products = await queryShopPurchases(
      database,
      productFilter,
      startDay,
    );
    for (const purchases of products) {
      const {currency} = purchases[0]!;
      if (!markets.has(currency)) {
        markets.set(currency, {productCount: 0, totalsByShop: new Map()});
      }
      addProductToMarket(markets.get(currency)!, purchases);
    }
  }
  return markets;
};

/** Returns the shops from the lowest index up, and last those without one. */
export const queryShopComparison = async (
  database: Database,
  today: Day,
): Promise<ComparedShop[]> => {
  const shops = await queryPricedShops(database, today);
  const markets = await queryMarkets(
    database,
    getPeriodStartDay('year', today),
  );
  const firstDay = findEarliestDay(shops.map(shop => shop.firstPurchaseDay));
  const monthCount = countBasketMonths(firstDay ?? today, today);
  const comparedShops: ComparedShop[] = [];
  for (const [currency, {productCount, totalsByShop}] of markets) {
    for (const shop of shops) {
      const totals = totalsByShop.get(shop.id);
      if (totals) {
        comparedShops.push({
          ...shop,
          ...totals,
          currency,
          productCount,
          index: calculatePriceIndex(totals),
          basketCost: totals.periodCost / monthCount,
        });
      }
    }
  }
  return comparedShops.sort(
    (left, right) =>
      (left.index ?? Number.MAX_VALUE) - (right.index ?? Number.MAX_VALUE),
  );
};
