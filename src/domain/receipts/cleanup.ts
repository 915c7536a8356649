import {addDays, addMonths, type Day} from '../calendar/day';

/** Returns the earliest receipt date that `monthCount` calendar months still cover. */
export const getOldestKeptDay = (today: Day, monthCount: number): Day => {
  const day = addMonths(today, -monthCount);
  // `day` is clamped if its month is shorter, and has then already expired.
  return addMonths(day, monthCount) < today ? addDays(day, 1) : day;
};
