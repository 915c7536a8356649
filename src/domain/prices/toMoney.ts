import {getMinorUnitsPerMajor, type Money} from '../money/money';

/** Leaves the amount unrounded, so that a lens converts it before rounding. */
export const toMoney = (majorAmount: number, currency: string): Money => ({
  amount: majorAmount * getMinorUnitsPerMajor(currency),
  currency,
});
