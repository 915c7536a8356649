import {CURRENCIES, type Currency} from '@data/currencies';
import {normalizeText} from '../text/normalizeText';

const COMMON_CODES = ['EUR', 'USD', 'GBP', 'CHF', 'ALL', 'RSD', 'BTC'];

const getSearchText = (currency: Currency) =>
  normalizeText(
    `${currency.code} ${currency.name} ${currency.nativeName} ${currency.symbol} ${currency.nativeSymbol}`,
  );

/** Lists matches: an exact code, then `preferredCodes`, common ones, and the rest. */
export const searchCurrencies = (
  query: string,
  preferredCodes: readonly string[],
): Currency[] => {
  const normalizedQuery = normalizeText(query);
  const words = normalizedQuery.split(' ').filter(Boolean);
  const rankedCodes = [
    normalizedQuery.toUpperCase(),
    ...preferredCodes,
    ...COMMON_CODES,
  ];
  const getRank = ({code}: Currency) =>
    rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;
  return CURRENCIES.filter(currency =>
    words.every(word => getSearchText(currency).includes(word)),
  ).sort(
    (left, right) =>
      getRank(left) - getRank(right) || (left.name < right.name ? -1 : 1),
  );
};
