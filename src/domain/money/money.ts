import {getCurrency} from '@data/currencies';

/** `amount` is in minor units: an integer if stored, any number if derived. */
export interface Money {
  amount: number;
  currency: string;
}

export const getMinorUnitsPerMajor = (currency: string): number =>
  10 ** getCurrency(currency).decimals;

/** Rounds half away from zero, and never returns negative zero. */
export const roundAmount = (amount: number): number => {
  // toPrecision removes binary error, as in 1.005 * 100 = 100.49999999999999.
  const size = Math.round(Number(Math.abs(amount).toPrecision(15)));
  return amount < 0 && size !== 0 ? -size : size;
};

export const toMajorUnits = (amount: number, currency: string): number =>
  amount / getMinorUnitsPerMajor(currency);

export const toMinorUnits = (majorAmount: number, currency: string): number =>
  roundAmount(majorAmount * getMinorUnitsPerMajor(currency));
