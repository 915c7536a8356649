import {strings} from '@constants/languages';
import type {DecimalMark} from '@domain/money/parseAmount';
import {
  getLeadingChange,
  hasPlausibleAnnualChange,
  type Trend,
} from '@domain/prices/trend';
import {formatChange} from './formatPrices';

const text = strings.prices;

/** "a year", or "in 3 weeks" for an early trend. */
export const formatTrendSpan = (trend: Trend): string =>
  trend.isEarly ? text.inTimeSpan(trend.observedDayCount) : text.perYear;

/** "+6.1% a year" or "+10% in 3 weeks". */
export const formatTrend = (trend: Trend, decimalMark: DecimalMark): string =>
  `${formatChange(getLeadingChange(trend), decimalMark)} ${formatTrendSpan(trend)}`;

export const formatEarlyEstimate = (
  trend: Trend,
  decimalMark: DecimalMark,
): string =>
  hasPlausibleAnnualChange(trend)
    ? text.earlyEstimate(formatChange(trend.annualChange, decimalMark))
    : text.tooEarly;
