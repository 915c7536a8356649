import {z} from 'zod';
import {strings} from '@constants/languages';
import {parseAmount, type DecimalMark} from '@domain/money/parseAmount';
import {invertQuote, type RateQuote} from '@domain/money/rateQuote';
import {currencyField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface RateFormValues {
  currency: string;
  homeCurrency: string;
  /** The one of the two currencies whose unit `rate` prices. */
  base: string;
  rate: string;
}

const RATE_DECIMALS = 8;
// With 8 decimals a rate must stay below 10^7, but 1 BTC is over 10^9 IDR.
const LARGE_RATE_DECIMALS = 3;

const parseRate = (text: string, decimalMark: DecimalMark) => {
  const decimals = parseAmount(text, LARGE_RATE_DECIMALS, decimalMark).isValid
    ? LARGE_RATE_DECIMALS
    : RATE_DECIMALS;
  const parsedRate = parseAmount(text, decimals, decimalMark);
  return parsedRate.isValid
    ? parsedRate.amount / 10 ** decimals
    : parsedRate.errorCode;
};

const createRateField = (decimalMark: DecimalMark) =>
  z
    .string()
    .transform((text, refinement) => {
      const result = parseRate(text, decimalMark);
      if (typeof result === 'number') {
        return result;
      }
      refinement.addIssue(
        strings.rates.errors[result]({
          currency: '',
          decimals: RATE_DECIMALS,
          decimalMark,
        }),
      );
      return z.NEVER;
    })
    .pipe(z.number().positive(strings.rates.notPositive));

/** The output's base is the home currency, so that the other currency's rate is the one replaced. */
export const createRateSchema: FormSchemaFactory<RateFormValues, RateQuote> = (
  _values,
  {decimalMark},
) =>
  z
    .object({
      currency: currencyField,
      homeCurrency: currencyField,
      base: currencyField,
      rate: createRateField(decimalMark),
    })
    .transform(({currency, homeCurrency, base, rate}) =>
      base === homeCurrency
        ? {base, currency, rate}
        : invertQuote({base, currency: homeCurrency, rate}),
    );
