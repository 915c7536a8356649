import {strings} from '@constants/languages';
import {formatNumber} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';

const {common} = strings;
const MAX_SHOWN_DAYS = 99_999;

const formatDayNumber = (
  dayCount: number,
  decimals: number,
  decimalMark: DecimalMark,
) =>
  dayCount > MAX_SHOWN_DAYS
    ? `${formatNumber(MAX_SHOWN_DAYS, 0, decimalMark)}+`
    : formatNumber(dayCount, decimals, decimalMark);

/** "54", "∞", or "—" without enough history. */
export const formatRunwayNumber = (
  dayCount: number | null,
  decimalMark: DecimalMark,
): string => {
  if (dayCount === null) {
    return common.noRunway;
  }
  return dayCount === Infinity
    ? common.infiniteRunway
    : formatDayNumber(dayCount, 0, decimalMark);
};

const appendDayUnit = (countText: string) =>
  `${countText} ${common.dayUnit(countText)}`;

/** "54 days", "∞ days" or "— days". */
export const formatRunwayDays = (
  dayCount: number | null,
  decimalMark: DecimalMark,
): string => appendDayUnit(formatRunwayNumber(dayCount, decimalMark));

/** "2.0 days". */
export const formatDecimalDays = (
  dayCount: number,
  decimalMark: DecimalMark,
): string => appendDayUnit(formatDayNumber(dayCount, 1, decimalMark));

/** The size of `dayCount` as "2.0 days", "5.3 hours" or "12 min". */
export const formatDuration = (
  dayCount: number,
  decimalMark: DecimalMark,
): string => {
  const hourCount = Math.abs(dayCount) * 24;
  const minuteCount = Math.round(hourCount * 60);
  if (Math.round(hourCount * 10) >= 240) {
    return formatDecimalDays(Math.abs(dayCount), decimalMark);
  }
  if (minuteCount >= 60) {
    return `${formatNumber(hourCount, 1, decimalMark)} ${common.hourUnit}`;
  }
  return minuteCount > 0
    ? `${minuteCount} ${common.minuteUnit}`
    : common.underOneMinute;
};
