import {addMonths as addMonthsToDate} from 'date-fns/addMonths';

/** A local calendar day, `YYYY-MM-DD`. Sorts and compares as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const MS_PER_DAY = 86_400_000;

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns the local day that contains `time`. */
export const toDay = (time: number | Date): Day => {
  const date = new Date(time);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
};

/** Returns `day` at `hour` o'clock in the local time zone. */
export const toLocalDate = (day: Day, hour = 0): Date =>
  new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8, 10)),
    hour,
  );

/** Returns the days since 1970-01-01, independent of the time zone. */
export const toDayIndex = (day: Day): number => Date.parse(day) / MS_PER_DAY;

export const fromDayIndex = (dayIndex: number): Day =>
  new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (day: Day, dayCount: number): Day =>
  fromDayIndex(toDayIndex(day) + dayCount);

/** Adds calendar months, clamping to the last day of a shorter month. */
export const addMonths = (day: Day, monthCount: number): Day =>
  toDay(addMonthsToDate(toLocalDate(day, 12), monthCount));

export const countDaysBetween = (startDay: Day, endDay: Day): number =>
  toDayIndex(endDay) - toDayIndex(startDay);

/** Returns the local midnight that ends `day`, in epoch milliseconds. */
export const getEndOfDay = (day: Day): number => toLocalDate(day, 24).getTime();

export const isValidDay = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && toDay(toLocalDate(text, 12)) === text;

export const toMonth = (day: Day): Month => day.slice(0, 7);

export const offsetMonth = (month: Month, monthCount: number): Month =>
  toMonth(addMonths(`${month}-01`, monthCount));

const sortDays = (days: (Day | null | undefined)[]) =>
  days.filter(day => day != null).sort();

export const findEarliestDay = (days: (Day | null | undefined)[]): Day | null =>
  sortDays(days)[0] ?? null;

export const findLatestDay = (days: (Day | null | undefined)[]): Day | null =>
  sortDays(days).at(-1) ?? null;
