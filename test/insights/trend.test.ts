import fc from 'fast-check';
import {addEntries} from '@actions/ledger';
import {storeRates} from '@actions/rates';
import {queryTrendPoints} from '@db/queries/trend';
import {addDays, countDaysBetween, MS_PER_DAY} from '@domain/calendar/day';
import {getRunwayAmount, getRunwayDays} from '@domain/runway/countdown';
import {
  findSettledExtent,
  getTrendStartDay,
  hasTwoSnapshots,
  listTrendChunks,
  mergeTrendPoints,
} from '@domain/runway/trend';
import {findMismatches} from '../support/findMismatches';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const TODAY = '2027-03-31';
const FIRST_DAY = addDays(TODAY, -300);

const queryTrend = async ({database, store}, firstDay = '2027-03-01') => {
  const input = {...store.getState(), homeCurrency: 'EUR'};
  let points = [];
  for (const chunk of listTrendChunks(firstDay, TODAY)) {
    points = mergeTrendPoints(
      points,
      await queryTrendPoints(database, input, chunk),
    );
  }
  return points;
};

const queryDayCount = async (runtime, day) =>
  (await queryTrend(runtime)).find(({date}) => date === day).dayCount;

/** Opens with 3,000 on 1 March, and holds `balance` on 21 March. */
const createUpdatedLedger = async (balance = 200_000) => {
  const runtime = await createTestRuntime();
  const accountId = await addTestAccount(runtime);
  await addEntries(runtime, [
    {kind: 'balance', accountId, balance, date: '2027-03-21'},
  ]);
  return {runtime, accountId};
};

test('the days before the first usable update have no runway', async () => {
  const {runtime} = await createUpdatedLedger();

  expect(await queryDayCount(runtime, '2027-03-20')).toBeNull();
});

test('the runway falls a day per day after the last activity', async () => {
  const {runtime} = await createUpdatedLedger();

  const points = await queryTrend(runtime, '2027-03-21');

  expect(points.map(({dayCount}) => dayCount)).toEqual([
    40, 39, 38, 37, 36, 35, 34, 33, 32, 31, 30,
  ]);
});

test('a past day without spending has an infinite runway', async () => {
  const {runtime} = await createUpdatedLedger(300_000);

  expect(await queryDayCount(runtime, '2027-03-25')).toBe(Infinity);
});

test('a back-dated income changes past points', async () => {
  const {runtime, accountId} = await createUpdatedLedger();

  await addEntries(runtime, [
    {kind: 'income', accountId, amount: 100_000, date: '2027-03-10'},
  ]);

  expect(await queryDayCount(runtime, '2027-03-21')).toBe(20);
});

test.each([
  [1_000, {firstDay: '2027-03-21', maxDayCount: 40}],
  [70_000, null],
])(
  'a provisional runway from an expense of %d gives the settled extent %j',
  async (amount, expected) => {
    const {runtime, accountId} = await createUpdatedLedger();

    await addEntries(runtime, [
      {kind: 'expense', accountId, amount, date: '2027-03-16'},
    ]);

    expect(findSettledExtent(await queryTrend(runtime))).toEqual(expected);
  },
);

test('the chunks cover each day of a range once, in order', async () => {
  const {runtime} = await createUpdatedLedger();

  const points = await queryTrend(runtime, FIRST_DAY);

  expect(points.map(({date}) => date)).toEqual(
    Array.from({length: 301}, (_, index) => addDays(FIRST_DAY, index)),
  );
});

test.each([
  ['halfYear', '2020-01-01', '2026-09-30'],
  ['year', '2020-01-01', '2026-03-31'],
  ['year', '2027-02-01', '2027-02-01'],
  ['all', '2020-01-01', '2020-01-01'],
])(
  'the range %s of a history from %s starts on %s',
  (range, startDay, expected) => {
    expect(getTrendStartDay(range, startDay, TODAY)).toBe(expected);
  },
);

test.each([
  ['2027-03-01', false],
  ['2027-03-02', true],
])(
  'an opening on 1 March and an update on %s are two snapshots: %s',
  async (date, expected) => {
    const runtime = await createTestRuntime();
    const accountId = await addTestAccount(runtime);

    await addEntries(runtime, [{kind: 'balance', accountId, balance: 1, date}]);

    expect(hasTwoSnapshots(runtime.store.getState().accounts)).toBe(expected);
  },
);

describe('on generated ledgers', () => {
  const ACCOUNTS = [
    {name: 'Bank', date: FIRST_DAY},
    {name: 'Dollars', currency: 'USD', date: FIRST_DAY},
    {name: 'Savings', kind: 'savings', date: addDays(FIRST_DAY, 40)},
    {
      name: 'Card',
      kind: 'debt',
      balance: -20_000,
      date: addDays(FIRST_DAY, 130),
    },
  ];
  const RATES = [0.9, 0.8, 1.1].map((rate, index) => ({
    rate,
    date: addDays(FIRST_DAY, index * 110),
  }));
  const dayArbitrary = fc
    .integer({min: 0, max: 300})
    .map(offset => addDays(FIRST_DAY, offset));
  const entryArbitrary = fc
    .record({
      kind: fc.constantFrom(
        'balance',
        'income',
        'expense',
        'expense',
        'refund',
      ),
      accountIndex: fc.nat(ACCOUNTS.length - 1),
      amount: fc.integer({min: 1, max: 200_000}),
      date: dayArbitrary,
      isOneOff: fc.constantFrom(false, false, true),
    })
    .filter(({accountIndex, date}) => date >= ACCOUNTS[accountIndex].date);

  const createLedgerUpTo = async (entries, lastDay) => {
    const runtime = await createTestRuntime({now: `${lastDay}T12:00`});
    const isIncluded = ({date}) => date <= lastDay;
    for (const {rate, date} of RATES.filter(isIncluded)) {
      await storeRates(runtime, {
        base: 'USD',
        rates: {EUR: rate},
        fetchedAt: `${date}T08:00:00Z`,
      });
    }
    const accountIds = [];
    for (const account of ACCOUNTS.filter(isIncluded)) {
      accountIds.push(await addTestAccount(runtime, account));
    }
    for (const entry of entries.filter(isIncluded)) {
      const accountId = accountIds[entry.accountIndex];
      await addEntries(runtime, [{...entry, accountId, balance: entry.amount}]);
    }
    return runtime;
  };

  test('a past point equals the runway of a ledger that ends on its day', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, {minLength: 8, maxLength: 30}),
        fc.array(dayArbitrary, {minLength: 4, maxLength: 4}),
        async (entries, days) => {
          const fullLedger = await createLedgerUpTo(entries, TODAY);

          const points = await queryTrend(fullLedger, FIRST_DAY);

          for (const day of days) {
            const {store} = await createLedgerUpTo(entries, day);
            const {runway} = store.getState();
            const {startedAt = 0, activityDay = day} = runway.estimate ?? {};
            const time =
              startedAt + countDaysBetween(activityDay, day) * MS_PER_DAY;
            const expected = {
              date: day,
              dayCount: getRunwayDays(runway, time),
              amount: getRunwayAmount(runway, time),
            };
            const point = points.find(({date}) => date === day);
            expect(findMismatches(expected, point)).toEqual([]);
          }
        },
      ),
      {numRuns: 30},
    ));
});
