import {currencies as isoCurrencies} from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
  nativeName: string;
  symbol: string;
  nativeSymbol: string;
  decimals: number;
}

// ISO 4217 also lists funds, metals and test codes.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAD XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

const BITCOIN: Currency = {
  code: 'BTC',
  name: 'Bitcoin',
  nativeName: 'Bitcoin',
  symbol: '₿',
  nativeSymbol: '₿',
  decimals: 8,
};

export const CURRENCIES: readonly Currency[] = [
  ...Object.entries(isoCurrencies)
    .filter(
      ([code, {withdrawn}]) => !withdrawn && !NON_CURRENCY_CODES.has(code),
    )
    .map(([code, {name, native, symbol, symbolNative, decimals}]) => ({
      code,
      name,
      nativeName: native,
      symbol,
      nativeSymbol: symbolNative,
      decimals,
    })),
  BITCOIN,
];

const CURRENCY_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export const isCurrencyCode = (code: string): boolean =>
  CURRENCY_BY_CODE.has(code);

export const getCurrency = (code: string): Currency => {
  const currency = CURRENCY_BY_CODE.get(code);
  if (!currency) {
    throw new RangeError(`Unknown currency code: ${code}`);
  }
  return currency;
};
