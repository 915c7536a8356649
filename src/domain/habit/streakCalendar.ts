import {
  addDays,
  offsetMonth,
  toMonth,
  type Day,
  type Month,
} from '../calendar/day';
import {groupBy} from '../collections';
import type {Cadence} from '../settings/settings';
import {getPeriodFirstDay, getPeriodIndex, getPeriodLastDay} from './period';
import {getPeriodStatus, type PeriodStatus, type Streak} from './streak';

export interface CalendarPeriod {
  firstDay: Day;
  lastDay: Day;
  status: PeriodStatus;
}

export interface CalendarPage {
  firstMonth: Month;
  lastMonth: Month;
  /** Rows have equal lengths; null is an empty cell. */
  rows: (CalendarPeriod | null)[][];
  hasEarlierPage: boolean;
}

interface CalendarLayout {
  monthCount: number;
  columnCount: number;
  getRowKey(firstDay: Day, offset: number): number | string;
}

const LAYOUTS: Record<Cadence, CalendarLayout> = {
  day: {
    monthCount: 1,
    columnCount: 7,
    getRowKey: day => getPeriodIndex(day, 'week'),
  },
  week: {monthCount: 4, columnCount: 5, getRowKey: toMonth},
  month: {
    monthCount: 12,
    columnCount: 4,
    getRowKey: (_, offset) => Math.floor(offset / 4),
  },
};

/** Returns the first period that starts in `month`. */
const getFirstIndexIn = (month: Month, cadence: Cadence) =>
  getPeriodIndex(addDays(`${month}-01`, -1), cadence) + 1;

/** Page 0 holds the running period, and higher indexes go back in time. */
export const getCalendarPage = (
  streak: Streak,
  pageIndex: number,
): CalendarPage => {
  const {cadence, runningIndex} = streak;
  const {monthCount, columnCount, getRowKey} = LAYOUTS[cadence];
  const runningMonth = toMonth(getPeriodFirstDay(runningIndex, cadence));
  const lastMonth = offsetMonth(runningMonth, -pageIndex * monthCount);
  const firstMonth = offsetMonth(lastMonth, 1 - monthCount);
  const firstIndex = getFirstIndexIn(firstMonth, cadence);
  const endIndex = getFirstIndexIn(offsetMonth(lastMonth, 1), cadence);

  const periods = Array.from({length: endIndex - firstIndex}, (_, offset) => ({
    firstDay: getPeriodFirstDay(firstIndex + offset, cadence),
    lastDay: getPeriodLastDay(firstIndex + offset, cadence),
    status: getPeriodStatus(streak, firstIndex + offset),
  }));
  const periodsByRow = groupBy(periods, period =>
    getRowKey(period.firstDay, periods.indexOf(period)),
  );
  const rows = [...periodsByRow.values()].map((row, rowIndex) => {
    const padding = Array<null>(columnCount - row.length).fill(null);
    // A month's first week is the only row that can start late.
    return cadence === 'day' && rowIndex === 0
      ? [...padding, ...row]
      : [...row, ...padding];
  });
  return {
    firstMonth,
    lastMonth,
    rows,
    hasEarlierPage: getPeriodStatus(streak, firstIndex - 1) !== 'outside',
  };
};
