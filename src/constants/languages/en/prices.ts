import type {Unit} from '@domain/receipts/resolvedReceipt';
import {formatCount} from './plural';

const perUnit: Record<Unit, string> = {
  kg: 'per kg',
  l: 'per litre',
  pcs: 'per piece',
};

const formatTimeSpan = (dayCount: number) => {
  if (dayCount < 14) {
    return formatCount(dayCount, 'day');
  }
  return dayCount < 70
    ? formatCount(Math.round(dayCount / 7), 'week')
    : formatCount(Math.round(dayCount / 30.44), 'month');
};

/** The words that every price screen shares. */
export const prices = {
  perUnit,
  pricePerUnit: {
    kg: 'Price per kilo',
    l: 'Price per litre',
    pcs: 'Price per piece',
  },
  quantity: {
    kg: (count: string) => `${count}\u00a0kg`,
    l: (count: string) => `${count}\u00a0L`,
    pcs: (count: string) =>
      `${count}\u00a0${count === '1' ? 'piece' : 'pieces'}`,
  },
  smallQuantity: {
    kg: (count: string) => `${count}\u00a0g`,
    l: (count: string) => `${count}\u00a0ml`,
  },
  marks: {
    first: 'first time',
    same: 'same as last time',
    lowest: 'cheapest seen',
  },
  cheaper: (percent: string) => `${percent} cheaper`,
  dearer: (percent: string) => `${percent} dearer`,
  samePrice: 'same price',
  overLimit: (percent: string) => `over ${percent}`,
  perYear: 'a year',
  inTimeSpan: (dayCount: number) => `in ${formatTimeSpan(dayCount)}`,
  earlyEstimate: (percent: string) => `Early estimate: ${percent} a year`,
  tooEarly: 'Too early for a yearly figure',
  scanReceipt: 'Scan a receipt',
  showMore: 'Show more',
};
