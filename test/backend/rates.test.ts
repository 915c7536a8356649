import {getStatusAndCode, setUpBackend} from './support/setUpBackend';

const HOUR_MS = 3_600_000;
const USD_RATES = {usd: 1, eur: 0.8, all: 80, btc: 0.00002};

const backend = setUpBackend();
const setFeed = (usd, date = '2027-01-05') => {
  backend.upstream.reply = {body: {date, usd}};
};
const getRates = async (base = 'USD') =>
  (await backend.server.inject(`/rates?base=${base}`)).json();

beforeEach(() => setFeed(USD_RATES));

test('serves the feed with the time of the read', async () => {
  expect(await getRates()).toEqual({
    base: 'USD',
    rates: {USD: 1, EUR: 0.8, ALL: 80, BTC: 0.00002},
    fetchedAt: '2027-01-05T10:00:00.000Z',
  });
});

test('converts to another base', async () => {
  expect(await getRates('eur')).toMatchObject({
    base: 'EUR',
    rates: {EUR: 1, USD: 1.25, ALL: 100},
  });
});

test('drops tokens, metals and invalid values', async () => {
  setFeed({
    eur: 0.8,
    ada: 2,
    xau: 0.0004,
    gbp: 0,
    chf: -1,
    jpy: '150',
    rsd: null,
  });
  expect((await getRates()).rates).toEqual({USD: 1, EUR: 0.8});
});

test('shares one feed request among concurrent callers', async () => {
  await Promise.all([getRates(), getRates('EUR'), getRates('BTC')]);
  expect(backend.upstream.requests).toHaveLength(1);
});

test.each([
  ['keeps the table for an hour', HOUR_MS - 1, 0.8],
  ['refreshes the table after an hour', HOUR_MS, 0.9],
])('%s', async (_, elapsedMs, expectedRate) => {
  await getRates();
  setFeed({eur: 0.9});
  backend.nowMs += elapsedMs;
  expect((await getRates()).rates.EUR).toBe(expectedRate);
});

test.each([
  ['an error status', {status: 500}],
  ['HTML', {body: '<html></html>'}],
  ['an empty table', {body: {date: '2027-01-05', usd: {}}}],
])('serves the last valid table when the feed returns %s', async (_, reply) => {
  const expected = await getRates();
  backend.upstream.reply = reply;
  backend.nowMs += 2 * HOUR_MS;
  expect(await getRates()).toEqual(expected);
});

test('caps fetchedAt at 30 hours after the start of the feed date', async () => {
  setFeed(USD_RATES, '2026-11-01');
  expect((await getRates()).fetchedAt).toBe('2026-11-02T06:00:00.000Z');
});

test.each([
  ['ADA', [400, 'unknownCurrency']],
  ['JPY', [503, 'ratesUnavailable']],
])('refuses the base %s, which has no rate', async (base, expected) => {
  expect(
    getStatusAndCode(await backend.server.inject(`/rates?base=${base}`)),
  ).toEqual(expected);
});

describe('after a failed first read', () => {
  beforeEach(async () => {
    backend.upstream.reply = {status: 500};
    await getRates();
    setFeed(USD_RATES);
  });

  test('does not retry immediately', async () => {
    expect((await getRates()).code).toBe('ratesUnavailable');
  });

  test('retries after 30 seconds', async () => {
    backend.nowMs += 30_000;
    expect((await getRates()).rates.EUR).toBe(0.8);
  });
});
