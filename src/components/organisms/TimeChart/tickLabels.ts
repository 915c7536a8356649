import type {Day} from '@domain/calendar/day';
import type {TimeTicks} from '@domain/charts/timeTicks';
import {formatNumber, getCurrencyPrefix} from '@domain/money/formatMoney';
import {getMinorUnitsPerMajor} from '@domain/money/money';
import type {DecimalMark} from '@domain/money/parseAmount';
import {formatDayPattern} from '@utils/formatDate';

const SCALES = [
  {size: 1e12, suffix: 'T'},
  {size: 1e9, suffix: 'B'},
  {size: 1e6, suffix: 'M'},
  {size: 1e3, suffix: 'k'},
];
const UNIT_SCALE = {size: 1, suffix: ''};

/** Formats evenly spaced `ticks` with the fewest digits that tell them apart. */
export const formatValueTicks = (
  ticks: readonly number[],
  currency: string | undefined,
  decimalMark: DecimalMark,
): string[] => {
  const unitSize = currency ? getMinorUnitsPerMajor(currency) : 1;
  const prefix = currency ? getCurrencyPrefix(currency) : '';
  const maxSize = Math.max(...ticks.map(Math.abs)) / unitSize;
  const {size, suffix} =
    SCALES.find(scale => maxSize >= scale.size * 10) ?? UNIT_SCALE;
  const divisor = size * unitSize;
  const step = ticks[1]! - ticks[0]!;
  const minDecimals = Math.max(0, Math.ceil(Math.log10(divisor / step)));
  // Cents take both digits: €8.50 rather than €8.5.
  const decimals = minDecimals === 1 && divisor === 100 ? 2 : minDecimals;
  return ticks.map(tick => {
    const digits = formatNumber(
      Math.abs(tick) / divisor,
      decimals,
      decimalMark,
    );
    return tick === 0
      ? `${prefix}0`
      : `${tick < 0 ? '−' : ''}${prefix}${digits}${suffix}`;
  });
};

/** On a month axis, January is labelled with its year. */
export const formatTimeTick = (day: Day, unit: TimeTicks['unit']): string => {
  if (unit === 'day') {
    return formatDayPattern(day, 'd MMM');
  }
  return formatDayPattern(day, day.endsWith('-01-01') ? 'yyyy' : 'MMM');
};
