import {addDays, countDaysBetween} from '@domain/calendar/day';
import {
  calculateTrendPoint,
  type TrendChunk,
  type TrendPoint,
} from '@domain/runway/trend';
import type {Database} from '@interfaces/database';
import {queryRunwaySeries, type RunwayInput} from './runway';

/** Returns a point for every day of the chunk. */
export const queryTrendPoints = async (
  database: Database,
  input: RunwayInput,
  {firstDay, lastDay}: TrendChunk,
): Promise<TrendPoint[]> => {
  const allSeries = await queryRunwaySeries(database, input, firstDay, lastDay);
  return Array.from(
    {length: countDaysBetween(firstDay, lastDay) + 1},
    (_, index) =>
      calculateTrendPoint(
        allSeries,
        input.homeCurrency,
        addDays(firstDay, index),
      ),
  );
};
