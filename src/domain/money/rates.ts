import {MS_PER_DAY, type Day} from '../calendar/day';
import {findLastIndexByDate, groupBy} from '../collections';
import {MAX_DAY} from '../limits';
import {getMinorUnitsPerMajor, type Money} from './money';

export const FEED_BASE_CURRENCY = 'USD';

/**
 * `rate` is major units of `currency` per one `base`. The base is USD, except
 * for a manual rate between two currencies that had no USD rate at the time.
 */
export interface Rate {
  currency: string;
  date: Day;
  base: string;
  rate: number;
}

export interface StoredRate extends Rate {
  fetchedAt: number;
  isManual: boolean;
}

export interface Converter {
  /**
   * Returns unrounded minor units of `targetCurrency`, or null without a rate.
   * Uses the last rate on or before `day`, else the earliest; with no `day`,
   * the latest.
   */
  convertMoney(money: Money, targetCurrency: string, day?: Day): number | null;
  /** Follows `base` references to a currency that has no rate of its own. */
  resolveRate(currency: string, day?: Day): Pick<Rate, 'base' | 'rate'>;
}

/** `rates` must be sorted by date within each currency. */
export const createConverter = (rates: readonly Rate[]): Converter => {
  const ratesByCurrency = groupBy(rates, rate => rate.currency);

  const resolveRate: Converter['resolveRate'] = (currency, day = MAX_DAY) => {
    const history = ratesByCurrency.get(currency) ?? [];
    const directRate = history[Math.max(0, findLastIndexByDate(history, day))];
    if (!directRate) {
      return {base: currency, rate: 1};
    }
    if (directRate.base === FEED_BASE_CURRENCY) {
      return directRate;
    }
    const baseRate = resolveRate(directRate.base, day);
    return {base: baseRate.base, rate: directRate.rate * baseRate.rate};
  };

  const convertMoney: Converter['convertMoney'] = (
    money,
    targetCurrency,
    day,
  ) => {
    if (money.currency === targetCurrency) {
      return money.amount;
    }
    const source = resolveRate(money.currency, day);
    const target = resolveRate(targetCurrency, day);
    if (source.base !== target.base) {
      return null;
    }
    return (
      (money.amount * target.rate * getMinorUnitsPerMajor(targetCurrency)) /
      (source.rate * getMinorUnitsPerMajor(money.currency))
    );
  };

  return {convertMoney, resolveRate};
};

export const canConvert = (
  converter: Converter,
  currency: string,
  targetCurrency: string,
): boolean =>
  converter.convertMoney({amount: 0, currency}, targetCurrency) !== null;

/**
 * Rewrites a typed rate against a currency that has no rate of its own, USD if
 * possible, so that `base` references never form a cycle.
 */
export const normalizeManualRate = (
  {currency, date, base, rate}: Rate,
  converter: Converter,
): Rate => {
  const resolvedBase = converter.resolveRate(base);
  const resolvedCurrency = converter.resolveRate(currency);
  const mustInvert =
    resolvedBase.base === currency ||
    (resolvedCurrency.base === FEED_BASE_CURRENCY &&
      resolvedBase.base !== FEED_BASE_CURRENCY);
  return mustInvert
    ? {
        currency: base,
        date,
        base: resolvedCurrency.base,
        rate: resolvedCurrency.rate / rate,
      }
    : {currency, date, base: resolvedBase.base, rate: resolvedBase.rate * rate};
};

/** Returns the oldest fetch time among `currencies` if it is over 24 h old. */
export const findStaleRateTime = (
  latestRates: readonly StoredRate[],
  currencies: readonly string[],
  now: number,
): number | null => {
  if (new Set(currencies).size < 2) {
    return null;
  }
  const oldestTime = Math.min(
    ...latestRates
      .filter(rate => currencies.includes(rate.currency))
      .map(rate => rate.fetchedAt),
  );
  return now - oldestTime > MS_PER_DAY ? oldestTime : null;
};
