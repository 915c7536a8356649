import {CURRENCIES} from '@data/currencies';

// Invented values, in units per US dollar.
const USD_RATES: Record<string, number> = {
  USD: 1,
  EUR: 0.92,
  BTC: 0.000016,
  ALL: 92,
  AUD: 1.5,
  BAM: 1.8,
  CAD: 1.35,
  CHF: 0.88,
  CNY: 7.2,
  GBP: 0.8,
  INR: 85,
  JPY: 150,
  KWD: 0.31,
  MKD: 57,
  PLN: 4,
  RSD: 108,
  RUB: 90,
  TRY: 40,
  UAH: 42,
};

/** Derives an arbitrary but stable rate, from 1 to 100.9, from `code`. */
const deriveRate = (code: string): number =>
  (10 + (parseInt(code, 36) % 1000)) / 10;

/** Creates the content of a `usd.json` feed, dated on the UTC day of `nowMs`. */
export const createStandInFeed = (nowMs: number) => ({
  date: new Date(nowMs).toISOString().slice(0, 10),
  usd: Object.fromEntries(
    CURRENCIES.map(({code}) => [
      code.toLowerCase(),
      USD_RATES[code] ?? deriveRate(code),
    ]),
  ),
});
