/** A smaller relative difference would be shown as 0%. */
export const MIN_PRICE_DIFFERENCE = 0.005;

export const PRICE_LEVELS = ['cheaper', 'dearer', 'same'] as const;
export type PriceLevel = (typeof PRICE_LEVELS)[number];

export const getPriceLevel = (difference: number): PriceLevel => {
  if (Math.abs(difference) < MIN_PRICE_DIFFERENCE) {
    return 'same';
  }
  return difference < 0 ? 'cheaper' : 'dearer';
};

/** A product's purchases before the receipt in question. */
export interface EarlierPrices {
  lastPrice: number;
  lowestPrice: number;
  purchaseCount: number;
}

export type PriceMark =
  {kind: 'first' | 'same' | 'lowest'} | {kind: 'changed'; change: number};

const MIN_PURCHASE_COUNT_FOR_LOWEST = 3;

export const getPriceMark = (
  price: number,
  earlier: EarlierPrices | undefined,
): PriceMark => {
  if (!earlier) {
    return {kind: 'first'};
  }
  const change = price / earlier.lastPrice - 1;
  if (getPriceLevel(change) === 'same') {
    return {kind: 'same'};
  }
  const isLowest =
    earlier.purchaseCount >= MIN_PURCHASE_COUNT_FOR_LOWEST &&
    price <= earlier.lowestPrice * (1 - MIN_PRICE_DIFFERENCE);
  return isLowest ? {kind: 'lowest'} : {kind: 'changed', change};
};
