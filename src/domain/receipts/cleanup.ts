import {addDays, addMonths, MS_PER_DAY, type Day} from '../calendar/day';

const MAX_IDLE_DAYS = 730;

/** A longer gap than `MAX_IDLE_DAYS` may be a clock that was set forward. */
export const isClockPlausible = (
  now: number,
  lastRecordedTime: number,
): boolean => now - lastRecordedTime <= MAX_IDLE_DAYS * MS_PER_DAY;

/** Returns the earliest receipt date that `monthCount` calendar months still cover. */
export const getOldestKeptDay = (today: Day, monthCount: number): Day => {
  const day = addMonths(today, -monthCount);
  // `day` is clamped if its month is shorter, and has then already expired.
  return addMonths(day, monthCount) < today ? addDays(day, 1) : day;
};
