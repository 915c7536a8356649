import {countDaysBetween, type Day} from '../calendar/day';
import {sumBy} from '../collections';
import {getMedian} from './median';
import {getPriceLevel} from './priceMark';

/** One product's purchases in one shop. */
export interface ShopPurchases {
  productId: number;
  currency: string;
  shopId: string;
  medianPrice: number;
  latestPrice: number;
  quantity: number;
}

/** One shop's sums over the products seen so far. */
export interface ShopTotals {
  /** The products that it shares with another shop. */
  comparedCount: number;
  differenceSum: number;
  cheaperCount: number;
  dearerCount: number;
  pricedCount: number;
  /** Everything bought anywhere, at this shop's latest prices. */
  periodCost: number;
}

/** The shops and products of one currency. */
export interface Market {
  productCount: number;
  totalsByShop: Map<string, ShopTotals>;
}

const DAYS_PER_MONTH = 30.44;

/** Returns null for a product bought in one shop only. */
export const getCrossShopMedian = (
  purchases: readonly ShopPurchases[],
): number | null =>
  purchases.length < 2
    ? null
    : getMedian(purchases.map(shop => shop.medianPrice));

const getOrCreateTotals = ({totalsByShop}: Market, shopId: string) => {
  let totals = totalsByShop.get(shopId);
  if (!totals) {
    totals = {
      comparedCount: 0,
      differenceSum: 0,
      cheaperCount: 0,
      dearerCount: 0,
      pricedCount: 0,
      periodCost: 0,
    };
    totalsByShop.set(shopId, totals);
  }
  return totals;
};

/** Adds one product's `purchases`, an entry for each shop, to `market`. */
export const addProductToMarket = (
  market: Market,
  purchases: readonly ShopPurchases[],
): void => {
  const quantity = sumBy(purchases, shop => shop.quantity);
  const crossShopMedian = getCrossShopMedian(purchases);
  market.productCount += 1;
  for (const {shopId, medianPrice, latestPrice} of purchases) {
    const totals = getOrCreateTotals(market, shopId);
    totals.pricedCount += 1;
    totals.periodCost += quantity * latestPrice;
    if (crossShopMedian !== null) {
      const difference = medianPrice / crossShopMedian - 1;
      const level = getPriceLevel(difference);
      totals.comparedCount += 1;
      totals.differenceSum += difference;
      totals.cheaperCount += level === 'cheaper' ? 1 : 0;
      totals.dearerCount += level === 'dearer' ? 1 : 0;
    }
  }
};

/** 100 is the cross-shop median. Returns null with no shared product. */
export const calculatePriceIndex = ({
  comparedCount,
  differenceSum,
}: Pick<ShopTotals, 'comparedCount' | 'differenceSum'>): number | null =>
  comparedCount === 0 ? null : 100 * (1 + differenceSum / comparedCount);

export const countBasketMonths = (firstPurchaseDay: Day, today: Day): number =>
  Math.max(1, countDaysBetween(firstPurchaseDay, today) / DAYS_PER_MONTH);
