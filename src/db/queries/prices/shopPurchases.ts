import type {Day} from '@domain/calendar/day';
import {groupBy} from '@domain/collections';
import {getMedian} from '@domain/prices/median';
import type {ShopPurchases} from '@domain/prices/shopComparison';
import type {Database} from '@interfaces/database';
import {parseNumberList, PERIOD_PURCHASES} from './products';

/** Returns, for each product that `productFilter` selects, its purchases in each shop. */
export const queryShopPurchases = async (
  database: Database,
  productFilter: string,
  startDay: Day,
): Promise<ShopPurchases[][]> => {
  // Beside a lone MAX, SQLite takes a bare column from the row with that maximum.
  // Up to two prices, their mean is their median and no list is needed.
  const rows = await database.query<ShopPurchases & {priceList: string | null}>(
    `SELECT productId, currency, shopId, quantity, latestPrice, medianPrice, priceList
     FROM (SELECT productId, currency, shopId, SUM(quantity) AS quantity,
         MAX(date || time || printf('%010d', sourceId)), pricePerUnit AS latestPrice,
         AVG(pricePerUnit) AS medianPrice,
         CASE WHEN COUNT(*) > 2 THEN GROUP_CONCAT(pricePerUnit) END AS priceList
       FROM ${PERIOD_PURCHASES} WHERE ${productFilter} AND shopId IS NOT NULL
       GROUP BY productId, shopId)`,
    [startDay],
  );
  for (const row of rows) {
    if (row.priceList !== null) {
      row.medianPrice = getMedian(parseNumberList(row.priceList));
    }
  }
  return [...groupBy(rows, row => row.productId).values()];
};
