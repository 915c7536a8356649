import {MAX_NAME_LENGTH} from '../limits';
import {parseAmount} from '../money/parseAmount';
import {normalizeText} from '../text/normalizeText';

const DECIMAL_MARKS = ['.', ','] as const;
const SIGNS_AND_CURRENCY_SYMBOLS = /[-−–+$£¥฿\u20a0-\u20c0]/g;
const SPACE_GROUPED_NUMBER = /^\D?\d{1,3}( \d{3})+([.,]\d*)?$/;

/** Splits `searchText` into normalised words. "1 200" stays one term. */
export const splitSearchTerms = (searchText: string): string[] => {
  const text = normalizeText(searchText).slice(0, MAX_NAME_LENGTH);
  return SPACE_GROUPED_NUMBER.test(text)
    ? [text]
    : [...new Set(text.split(' '))].filter(term => term !== '');
};

/**
 * Returns the inclusive ranges of unsigned minor units that `term` can mean
 * under either decimal mark. Untyped decimals are free: "23" covers 23.48.
 */
export const getAmountRanges = (
  term: string,
  decimals: number,
): [min: number, max: number][] => {
  const text = term.replace(SIGNS_AND_CURRENCY_SYMBOLS, '');
  const typedDigits = Number(text.replace(/\D/g, ''));
  const amounts = DECIMAL_MARKS.flatMap(decimalMark => {
    const parsedAmount = parseAmount(text, decimals, decimalMark);
    return parsedAmount.isValid ? parsedAmount.amount : [];
  });
  return [...new Set(amounts)].map(amount => {
    const lastDigitValue = amount === 0 ? 1 : amount / typedDigits;
    return [amount, amount + lastDigitValue - 1];
  });
};
