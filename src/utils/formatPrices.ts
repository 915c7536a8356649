import type {ColorName} from '@constants/colors/colors';
import {strings} from '@constants/languages';
import {formatNumber} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
import {getPriceLevel} from '@domain/prices/priceMark';
import type {Unit} from '@domain/receipts/resolvedReceipt';

const text = strings.prices;

/** A larger rise usually comes from a wrong pack size, so its digits mean nothing. */
const MAX_SHOWN_CHANGE = 2;

export const formatWithoutTrailingZeros = (
  value: number,
  maxDecimals: number,
  decimalMark: DecimalMark,
  isSigned = false,
): string => {
  const numberText = formatNumber(value, maxDecimals, decimalMark, isSigned);
  return maxDecimals > 0 ? numberText.replace(/[.,]?0+$/, '') : numberText;
};

/** "412 g", "3.4 kg" or "2 pieces". */
export const formatQuantity = (
  quantity: number,
  unit: Unit,
  decimalMark: DecimalMark,
  maxDecimals = 3,
): string => {
  const size = Math.abs(quantity);
  return unit !== 'pcs' && size < 1
    ? text.smallQuantity[unit](
        formatWithoutTrailingZeros(quantity * 1000, 1, decimalMark),
      )
    : text.quantity[unit](
        formatWithoutTrailingZeros(quantity, maxDecimals, decimalMark),
      );
};

export const formatTotalQuantity = (
  quantity: number,
  unit: Unit,
  decimalMark: DecimalMark,
): string => formatQuantity(quantity, unit, decimalMark, 1);

const formatBoundedPercent = (
  change: number,
  formatValue: (percentage: number) => string,
) => {
  const percent = `${formatValue(Math.min(change, MAX_SHOWN_CHANGE) * 100)}%`;
  return change > MAX_SHOWN_CHANGE ? text.overLimit(percent) : percent;
};

/** "+6.1%" for a `change` of 0.061. */
export const formatChange = (
  change: number,
  decimalMark: DecimalMark,
): string =>
  formatBoundedPercent(change, percentage =>
    formatWithoutTrailingZeros(percentage, 1, decimalMark, true),
  );

/** "9% dearer", "6% cheaper" or "same price". */
export const formatDifference = (change: number): string => {
  const level = getPriceLevel(change);
  const percent = formatBoundedPercent(Math.abs(change), percentage =>
    String(Math.round(percentage)),
  );
  return level === 'same' ? text.samePrice : text[level](percent);
};

/** A price increase takes the negative colour. */
const LEVEL_COLORS = {
  cheaper: 'positive',
  dearer: 'negative',
  same: 'textMuted',
} as const;

export const getChangeColor = (change: number): ColorName =>
  LEVEL_COLORS[getPriceLevel(change)];
