import {formatNumber} from './formatMoney';
import {getMinorUnitsPerMajor, toMajorUnits} from './money';
import type {DecimalMark} from './parseAmount';
import type {Converter, Rate, StoredRate} from './rates';

/** One `base` is worth `rate` major units of `currency`. */
export type RateQuote = Omit<Rate, 'date'>;

export interface RateOrigin {
  /** `derived` is a fetched rate, crossed with a typed one of the home currency. */
  type: 'fetched' | 'typed' | 'derived';
  time: number;
}

/** Descending by the value of one unit. Any other currency is assumed to be worth less. */
const CONVENTIONAL_BASES = 'BTC KWD BHD OMR JOD GBP CHF EUR USD'.split(' ');
const SIGNIFICANT_DIGIT_COUNT = 6;

export const invertQuote = ({base, currency, rate}: RateQuote): RateQuote => ({
  base: currency,
  currency: base,
  rate: 1 / rate,
});

export const getQuote = (
  converter: Converter,
  base: string,
  currency: string,
): RateQuote | null => {
  const amount = converter.convertMoney(
    {amount: getMinorUnitsPerMajor(base), currency: base},
    currency,
  );
  return amount === null
    ? null
    : {base, currency, rate: toMajorUnits(amount, currency)};
};

/** Returns the quote in the direction whose rate is at least 1. */
export const toNaturalQuote = (quote: RateQuote): RateQuote =>
  quote.rate < 1 ? invertQuote(quote) : quote;

/** Returns whichever currency has the more valuable unit. */
export const getNaturalBase = (
  converter: Converter,
  currency: string,
  homeCurrency: string,
): string => {
  const quote = getQuote(converter, homeCurrency, currency);
  if (quote) {
    return toNaturalQuote(quote).base;
  }
  return (
    CONVENTIONAL_BASES.find(code => [currency, homeCurrency].includes(code)) ??
    currency
  );
};

/** "1 EUR = 98.5 ALL". */
export const formatQuote = (
  {base, currency, rate}: RateQuote,
  decimalMark: DecimalMark,
): string => {
  const integerDigitCount = Math.floor(Math.log10(rate)) + 1;
  const decimals = Math.max(2, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
  const rateText = formatNumber(rate, decimals, decimalMark).replace(
    /[.,]?0+$/,
    '',
  );
  return `1 ${base} = ${rateText} ${currency}`;
};

/** The two currencies must have a rate between them. */
export const getRateOrigin = (
  latestRates: readonly StoredRate[],
  currency: string,
  homeCurrency: string,
): RateOrigin => {
  const rates = [currency, homeCurrency].flatMap(code =>
    latestRates.filter(rate => rate.currency === code),
  );
  if (rates[0]?.isManual) {
    return {type: 'typed', time: rates[0].fetchedAt};
  }
  return {
    type: rates.some(({isManual}) => isManual) ? 'derived' : 'fetched',
    time: Math.min(...rates.map(({fetchedAt}) => fetchedAt)),
  };
};
