import type {Day} from '@domain/calendar/day';
import {groupBy} from '@domain/collections';
import type {SeriesFit} from '@domain/prices/trend';
import type {Database} from '@interfaces/database';
import {PERIOD_PRICES, PERIOD_PURCHASES} from './products';

interface SeriesSelection {
  /** An SQL condition on `products`. */
  productFilter: string;
  startDay: Day;
  includesManualPrices: boolean;
}

/** Fits each shop's series that has two different dates. Returns them by product id. */
export const querySeriesFits = async (
  database: Database,
  {productFilter, startDay, includesManualPrices}: SeriesSelection,
): Promise<Map<number, SeriesFit[]>> => {
  const fits = await database.query<SeriesFit>(
    `SELECT productId, shopId, slope, dayCount, quantity, firstDayIndex,
       meanLogPrice - slope * (meanDayIndex - firstDayIndex) AS firstLogPrice
     FROM (SELECT productId, shopId, SUM(quantity) AS quantity,
         MIN(dayIndex) AS firstDayIndex,
         MAX(dayIndex) - MIN(dayIndex) AS dayCount,
         AVG(dayIndex) AS meanDayIndex, AVG(logPrice) AS meanLogPrice,
         (AVG(dayIndex * logPrice) - AVG(dayIndex) * AVG(logPrice))
           / (AVG(dayIndex * dayIndex) - AVG(dayIndex) * AVG(dayIndex)) AS slope
       FROM ${includesManualPrices ? PERIOD_PRICES : PERIOD_PURCHASES}
       WHERE ${productFilter}
       GROUP BY productId, shopId HAVING dayCount > 0)`,
    [startDay],
  );
  return groupBy(fits, fit => fit.productId);
};
