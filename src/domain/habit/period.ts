import {
  addDays,
  fromDayIndex,
  MS_PER_DAY,
  toDayIndex,
  type Day,
} from '../calendar/day';
import type {Cadence} from '../settings/settings';

const EPOCH_YEAR = 1970;
/** Day index 0 is a Thursday, three days into its ISO week. */
const EPOCH_WEEKDAY_OFFSET = 3;

interface PeriodScale {
  toPeriodIndex(dayIndex: number): number;
  getFirstDayIndex(periodIndex: number): number;
}

/** Numbers each cadence's periods consecutively, from the one that holds 1970-01-01. */
const PERIOD_SCALES: Record<Cadence, PeriodScale> = {
  day: {
    toPeriodIndex: dayIndex => dayIndex,
    getFirstDayIndex: periodIndex => periodIndex,
  },
  week: {
    toPeriodIndex: dayIndex =>
      Math.floor((dayIndex + EPOCH_WEEKDAY_OFFSET) / 7),
    getFirstDayIndex: periodIndex => periodIndex * 7 - EPOCH_WEEKDAY_OFFSET,
  },
  month: {
    toPeriodIndex: dayIndex => {
      const date = new Date(dayIndex * MS_PER_DAY);
      return (date.getUTCFullYear() - EPOCH_YEAR) * 12 + date.getUTCMonth();
    },
    getFirstDayIndex: periodIndex =>
      Date.UTC(EPOCH_YEAR, periodIndex) / MS_PER_DAY,
  },
};

export const getPeriodIndex = (day: Day, cadence: Cadence): number =>
  PERIOD_SCALES[cadence].toPeriodIndex(toDayIndex(day));

export const getPeriodFirstDay = (periodIndex: number, cadence: Cadence): Day =>
  fromDayIndex(PERIOD_SCALES[cadence].getFirstDayIndex(periodIndex));

export const getPeriodLastDay = (periodIndex: number, cadence: Cadence): Day =>
  addDays(getPeriodFirstDay(periodIndex + 1, cadence), -1);

/** Consecutive periods, both ends included. */
export interface PeriodRange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the periods that hold one of `dayIndexes`, which must be ascending. */
export const toPeriodRanges = (
  dayIndexes: readonly number[],
  cadence: Cadence,
): PeriodRange[] => {
  const {toPeriodIndex, getFirstDayIndex} = PERIOD_SCALES[cadence];
  const ranges: PeriodRange[] = [];
  let range: PeriodRange | undefined;
  let nextPeriodDayIndex = -Infinity;
  for (const dayIndex of dayIndexes) {
    if (dayIndex < nextPeriodDayIndex) {
      continue;
    }
    const periodIndex = toPeriodIndex(dayIndex);
    nextPeriodDayIndex = getFirstDayIndex(periodIndex + 1);
    if (range?.lastIndex === periodIndex - 1) {
      range.lastIndex = periodIndex;
    } else {
      range = {firstIndex: periodIndex, lastIndex: periodIndex};
      ranges.push(range);
    }
  }
  return ranges;
};
