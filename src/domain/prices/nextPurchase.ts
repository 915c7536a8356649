import {fromDayIndex} from '../calendar/day';
import {getMedian} from './median';
import type {Product} from './product';

export const MIN_PURCHASE_DAY_COUNT = 3;

/** `dayIndexes` are the days of purchase, in any order and with repeats. */
export const predictNextPurchase = (
  dayIndexes: readonly number[],
): Pick<Product, 'intervalDays' | 'nextPurchaseDay'> => {
  const sortedDays = new Int32Array(dayIndexes).sort();
  const intervals: number[] = [];
  for (let index = 1; index < sortedDays.length; index++) {
    const interval = sortedDays[index]! - sortedDays[index - 1]!;
    if (interval > 0) {
      intervals.push(interval);
    }
  }
  if (intervals.length + 1 < MIN_PURCHASE_DAY_COUNT) {
    return {intervalDays: null, nextPurchaseDay: null};
  }
  const intervalDays = Math.round(getMedian(intervals));
  const lastDayIndex = sortedDays[sortedDays.length - 1]!;
  return {
    intervalDays,
    nextPurchaseDay: fromDayIndex(lastDayIndex + intervalDays),
  };
};
