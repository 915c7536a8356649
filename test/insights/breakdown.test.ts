import fc from 'fast-check';
import {addEntries, reverseEntries} from '@actions/ledger';
import {setManualRate} from '@actions/rates';
import {assignDistinctTints} from '@components/organisms/BreakdownReport/breakdownRows';
import {SERIES_TINTS} from '@constants/colors/colors';
import {
  queryLatestIncomeMonth,
  queryLatestSpendingMonth,
  queryMonthBreakdown,
} from '@db/queries/monthBreakdown';
import {queryMonthEntries} from '@db/queries/monthEntries';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const FIRST_ENTRY_ID = 2;

const createLedger = async (entries, account = {}) => {
  const runtime = await createTestRuntime();
  const accountId = await addTestAccount(runtime, {
    date: '2027-01-01',
    ...account,
  });
  await addEntries(
    runtime,
    entries.map(entry => ({accountId, amount: 500, ...entry})),
  );
  return runtime;
};

test('the latest spending month ignores later incomes and unchanged balances', async () => {
  const {database} = await createLedger([
    {kind: 'balance', balance: 250_000, date: '2027-01-31'},
    {kind: 'balance', balance: 250_000, date: '2027-02-28'},
    {kind: 'income', date: '2027-03-05'},
  ]);

  expect(await queryLatestSpendingMonth(database)).toBe('2027-01');
});

test('an opening and a reversed expense leave no spending month', async () => {
  const runtime = await createLedger([{kind: 'expense', date: '2027-03-05'}]);

  await reverseEntries(runtime, [FIRST_ENTRY_ID]);

  expect(await queryLatestSpendingMonth(runtime.database)).toBeNull();
});

test('the latest income month goes by date, whatever the order of entry', async () => {
  const {database} = await createLedger([
    {kind: 'income', date: '2027-02-05'},
    {kind: 'income', date: '2027-01-05'},
    {kind: 'expense', date: '2027-03-05'},
  ]);

  expect(await queryLatestIncomeMonth(database)).toBe('2027-02');
});

test('a currency without a rate is named only where it has flows', async () => {
  const {database} = await createLedger(
    [{kind: 'expense', date: '2027-03-05'}],
    {currency: 'ALL'},
  );

  const breakdown = await queryMonthBreakdown(database, '2027-03', 'EUR');

  expect(breakdown.unratedCurrencies).toEqual({spending: ['ALL'], income: []});
});

describe('an income of $1,000 received at €0.90, with the rate now at €0.80', () => {
  let database;
  let latestConverter;

  beforeAll(async () => {
    const runtime = await createLedger(
      [{kind: 'income', amount: 100_000, date: '2027-03-31'}],
      {currency: 'USD'},
    );
    await setManualRate(runtime, {base: 'USD', currency: 'EUR', rate: 0.9});
    runtime.setNow('2027-04-20T10:00');
    await setManualRate(runtime, {base: 'USD', currency: 'EUR', rate: 0.8});
    database = runtime.database;
    latestConverter = runtime.store.getState().converter;
  });

  test('counts at the rate of its date without a money lens', async () => {
    const {income} = await queryMonthBreakdown(database, '2027-03', 'EUR');

    expect(income).toMatchObject([{amount: 90_000}]);
  });

  test.each([
    ['USD', 100_000],
    ['EUR', 80_000],
  ])('counts in the %s lens as %d', async (currency, amount) => {
    const {income} = await queryMonthBreakdown(
      database,
      '2027-03',
      currency,
      latestConverter,
    );

    expect(income).toMatchObject([{amount}]);
  });

  test('is listed at the latest rate in a money lens', async () => {
    const {total} = await queryMonthEntries(
      database,
      '2027-03',
      {normalizedSource: ''},
      'EUR',
      latestConverter,
    );

    expect(total.amount).toBe(80_000);
  });
});

describe('slice tints', () => {
  const tintArbitrary = fc.constantFrom(...SERIES_TINTS, 'red', 'grey');
  const assignTints = tints =>
    assignDistinctTints(tints.map(tint => ({tint}))).map(({tint}) => tint);

  test('a row keeps its own tint unless an earlier row has it', () => {
    expect(assignTints(['teal', 'teal', 'blue'])).toEqual([
      'teal',
      'orange',
      'blue',
    ]);
  });

  test('up to eight rows all differ', () => {
    fc.assert(
      fc.property(fc.array(tintArbitrary, {maxLength: 8}), tints => {
        expect(new Set(assignTints(tints)).size).toBe(tints.length);
      }),
    );
  });

  test('neighbours on the ring differ, however many rows there are', () => {
    fc.assert(
      fc.property(
        fc.array(tintArbitrary, {minLength: 9, maxLength: 30}),
        preferredTints => {
          const tints = assignTints(preferredTints);

          expect(
            tints.filter((tint, index) => tint === tints.at(index - 1)),
          ).toEqual([]);
        },
      ),
    );
  });
});
