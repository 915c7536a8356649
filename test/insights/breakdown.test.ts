import fc from 'fast-check';
import {addEntries, reverseEntries} from '@actions/ledger';
import {assignDistinctTints} from '@components/organisms/BreakdownReport/breakdownRows';
import {SERIES_TINTS} from '@constants/colors/colors';
import {
  queryLatestIncomeMonth,
  queryLatestSpendingMonth,
  queryMonthBreakdown,
} from '@db/queries/monthBreakdown';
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
