import {refreshRates, setManualRate, storeRates} from '@actions/rates';
import {findStaleRateTime} from '@domain/money/rates';
import {createTestRuntime} from '../support/testRuntime';

const FEED = {
  base: 'USD',
  rates: {EUR: 0.8, ALL: 88},
  fetchedAt: '2027-03-31T08:00:00Z',
};

let runtime;
let fetchRates;

const convertOneEuro = currency =>
  runtime.store
    .getState()
    .converter.convertMoney({amount: 100, currency: 'EUR'}, currency);

beforeEach(async () => {
  fetchRates = jest.fn(async () => FEED);
  runtime = await createTestRuntime({ratesSource: {fetchRates}});
});

test('a manual rate converts between currencies that have no dollar rate', async () => {
  await setManualRate(runtime, {currency: 'ALL', base: 'EUR', rate: 100});

  expect([convertOneEuro('ALL'), convertOneEuro('USD')]).toEqual([
    10_000,
    null,
  ]);
});

test('a manual rate typed in the other direction replaces the first', async () => {
  await setManualRate(runtime, {currency: 'ALL', base: 'EUR', rate: 100});

  await setManualRate(runtime, {currency: 'EUR', base: 'ALL', rate: 0.008});

  expect(convertOneEuro('ALL')).toBeCloseTo(12_500);
});

test('a manual rate survives a fetch on the same day', async () => {
  await setManualRate(runtime, {currency: 'USD', base: 'EUR', rate: 1.1});

  await storeRates(runtime, FEED);

  expect(convertOneEuro('USD')).toBeCloseTo(110);
});

test('a table dated far in the future is rejected', async () => {
  await expect(
    storeRates(runtime, {...FEED, fetchedAt: '2099-01-01T00:00:00Z'}),
  ).rejects.toThrow('fetchedAt');
});

test('rates under an hour old are not fetched again', async () => {
  await refreshRates(runtime);
  await refreshRates(runtime);

  expect(fetchRates).toHaveBeenCalledTimes(1);
});

test.each([
  ['2027-04-01T08:00:00Z', null],
  ['2027-04-01T08:00:01Z', Date.parse(FEED.fetchedAt)],
])('at %s the stale rate time is %j', async (now, expected) => {
  await storeRates(runtime, FEED);

  const {latestRates} = runtime.store.getState();

  expect(findStaleRateTime(latestRates, ['EUR', 'USD'], Date.parse(now))).toBe(
    expected,
  );
});
