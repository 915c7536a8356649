import {fromDayIndex, toDayIndex, type Day} from '../calendar/day';

export interface TimeTicks {
  unit: 'day' | 'month' | 'year';
  days: Day[];
}

const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120];
const MAX_MONTH_STEP = 240;
const DAYS_PER_MONTH = 31;
const FIRST_MONDAY_INDEX = toDayIndex('1970-01-05');

const listMultiples = (step: number, min: number, max: number) => {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    {length: Math.floor(max / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
};

const toMonthIndex = (day: Day) =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

const toMonthStart = (monthIndex: number): Day =>
  `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;

/**
 * Returns calendar boundaries from `startDay` to `endDay`, at the smallest
 * step that divides the range into at most `maxIntervalCount` intervals.
 */
export const listTimeTicks = (
  startDay: Day,
  endDay: Day,
  maxIntervalCount: number,
): TimeTicks => {
  const startOffset = toDayIndex(startDay) - FIRST_MONDAY_INDEX;
  const endOffset = toDayIndex(endDay) - FIRST_MONDAY_INDEX;
  const minStepDays = (endOffset - startOffset) / maxIntervalCount;

  const dayStep = DAY_STEPS.find(step => step >= minStepDays);
  if (dayStep) {
    const days = listMultiples(dayStep, startOffset, endOffset).map(offset =>
      fromDayIndex(FIRST_MONDAY_INDEX + offset),
    );
    return {unit: 'day', days};
  }
  const monthStep =
    MONTH_STEPS.find(step => step * DAYS_PER_MONTH >= minStepDays) ??
    MAX_MONTH_STEP;
  return {
    unit: monthStep < 12 ? 'month' : 'year',
    days: listMultiples(monthStep, toMonthIndex(startDay), toMonthIndex(endDay))
      .map(toMonthStart)
      .filter(day => day >= startDay),
  };
};
