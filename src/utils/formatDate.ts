import {format} from 'date-fns/format';
import {strings} from '@constants/languages';
import {
  countDaysBetween,
  toLocalDate,
  type Day,
  type Month,
} from '@domain/calendar/day';

/** `pattern` is a date-fns format string. */
export const formatDayPattern = (day: Day, pattern: string): string =>
  format(toLocalDate(day, 12), pattern);

const formatWithYearIfNeeded = (day: Day, today: Day, pattern: string) =>
  formatDayPattern(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`,
  );

/** "7 January", with the year if it is not the current one. */
export const formatDay = (day: Day, today: Day): string =>
  formatWithYearIfNeeded(day, today, 'd MMMM');

/** "7 Jan", with the year if it is not the current one. */
export const formatShortDay = (day: Day, today: Day): string =>
  formatWithYearIfNeeded(day, today, 'd MMM');

export const formatMonth = (month: Month): string =>
  formatDayPattern(`${month}-01`, 'MMMM yyyy');

/** "Tomorrow", "Today" or "Yesterday"; undefined for any other day. */
export const getRelativeDayName = (
  day: Day,
  today: Day,
): string | undefined => {
  const {common} = strings;
  const names = [common.tomorrow, common.today, common.yesterday];
  return names[countDaysBetween(day, today) + 1];
};

export const formatRelativeDay = (day: Day, today: Day): string =>
  getRelativeDayName(day, today) ?? formatDay(day, today);
