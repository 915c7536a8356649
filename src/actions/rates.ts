import {isCurrencyCode} from '@data/currencies';
import {buildInserts} from '@db/sql';
import {MS_PER_DAY, toDay} from '@domain/calendar/day';
import {
  FEED_BASE_CURRENCY,
  normalizeManualRate,
  type Rate,
  type StoredRate,
} from '@domain/money/rates';
import type {RatesResponse} from '@domain/money/ratesResponse';
import {commitWrite} from './commitWrite';
import type {Runtime} from './runtime';

const REFRESH_INTERVAL_MS = 3_600_000;

// A rate typed while the clock was set forward would override every later one.
const buildFutureRateDeletes = (latestRates: StoredRate[], maxTime: number) =>
  latestRates
    .filter(({isManual, fetchedAt}) => isManual && fetchedAt > maxTime)
    .map(({currency}) => ({
      sql: 'DELETE FROM rates WHERE currency = ? AND isManual AND fetchedAt > ?',
      params: [currency, maxTime],
    }));

/** Stores `response` as the table of the day on which it was fetched. */
export const storeRates = (
  runtime: Runtime,
  response: RatesResponse,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const {base} = response;
    const fetchedAt = Date.parse(response.fetchedAt);
    // A table dated far ahead would stay the latest one indefinitely.
    const maxTime = runtime.services.getNow() + MS_PER_DAY;
    if (base !== FEED_BASE_CURRENCY || fetchedAt < 0 || fetchedAt > maxTime) {
      throw new RangeError(
        `Unusable rates: base ${base}, fetchedAt ${response.fetchedAt}`,
      );
    }
    const date = toDay(fetchedAt);
    const {latestRates} = runtime.store.getState();
    const manualCurrencies = latestRates
      .filter(rate => rate.isManual && rate.date === date)
      .map(rate => rate.currency);
    const skippedCurrencies = new Set([base, ...manualCurrencies]);
    const rows = Object.entries(response.rates)
      .filter(([code]) => isCurrencyCode(code) && !skippedCurrencies.has(code))
      .map(([currency, rate]) => ({
        currency,
        date,
        base,
        rate,
        fetchedAt,
        isManual: false,
      }));
    return [
      ...buildFutureRateDeletes(latestRates, maxTime),
      ...buildInserts('rates', rows, 'REPLACE'),
    ];
  });

/** Fetches rates unless the stored ones are under an hour old. */
export const refreshRates = async (runtime: Runtime): Promise<void> => {
  const {services, store} = runtime;
  const now = services.getNow();
  const isFresh = store
    .getState()
    .latestRates.some(
      ({isManual, fetchedAt}) =>
        !isManual && Math.abs(now - fetchedAt) < REFRESH_INTERVAL_MS,
    );
  if (!isFresh) {
    await storeRates(runtime, await services.ratesSource.fetchRates());
  }
};

/** Stores a typed rate for today. A fetched rate of a later day supersedes it. */
export const setManualRate = (
  runtime: Runtime,
  typedRate: Omit<Rate, 'date'>,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const now = runtime.services.getNow();
    const rate = normalizeManualRate(
      {...typedRate, date: toDay(now)},
      runtime.store.getState().converter,
    );
    return buildInserts(
      'rates',
      [{...rate, fetchedAt: now, isManual: true}],
      'REPLACE',
    );
  });
