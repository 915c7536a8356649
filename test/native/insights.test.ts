import {addEntries} from '@actions/ledger';
import {saveNamedPart} from '@actions/namedParts';
import {setManualRate} from '@actions/rates';
import {
  queryLatestIncomeMonth,
  queryLatestSpendingMonth,
  queryMonthBreakdown,
} from '@db/queries/monthBreakdown';
import {queryTrendPoints} from '@db/queries/trend';
import {openLegacyDatabase} from '../support/legacySqlite';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const UPDATE_ID = 4;

describe('on the oldest SQLite', () => {
  let runtime;

  beforeAll(async () => {
    runtime = await createTestRuntime({openDatabase: openLegacyDatabase});
    await setManualRate(runtime, {base: 'EUR', currency: 'USD', rate: 2});
    const accountId = await addTestAccount(runtime, {
      currency: 'USD',
      date: '2027-02-01',
    });
    const entries = [
      {kind: 'income', amount: 20_000, source: 'Studio', date: '2027-02-05'},
      {kind: 'expense', amount: 10_000, categoryId: 'car', date: '2027-02-06'},
      {kind: 'balance', balance: 220_000, date: '2027-02-21'},
      {kind: 'balance', balance: 220_000, date: '2027-03-01'},
      {kind: 'income', amount: 70_000, date: '2027-03-10'},
    ];
    for (const entry of entries) {
      await addEntries(runtime, [{...entry, accountId}]);
    }
    await saveNamedPart(runtime, {
      transactionId: UPDATE_ID,
      amount: 30_000,
      categoryId: 'car',
      note: '',
      isOneOff: false,
    });
  });

  test('a trend chunk leaves out later entries', async () => {
    const input = {...runtime.store.getState(), homeCurrency: 'EUR'};
    const chunk = {firstDay: '2027-02-20', lastDay: '2027-02-22'};

    expect(
      await queryTrendPoints(runtime.database, input, chunk),
    ).toMatchObject([
      {date: '2027-02-20', dayCount: null, amount: 155_000},
      {date: '2027-02-21', dayCount: 44, amount: 110_000},
      {date: '2027-02-22', dayCount: 43, amount: 107_500},
    ]);
  });

  test('a breakdown sums expenses, named parts, updates and incomes', async () => {
    expect(
      await queryMonthBreakdown(runtime.database, '2027-02', 'EUR'),
    ).toMatchObject({
      spending: [{categoryId: 'car', amount: 20_000}],
      unexplainedAmount: 30_000,
      income: [{source: 'Studio', amount: 10_000}],
    });
  });

  test('the latest spending month is found', async () => {
    expect(await queryLatestSpendingMonth(runtime.database)).toBe('2027-02');
  });

  test('the latest income month is found', async () => {
    expect(await queryLatestIncomeMonth(runtime.database)).toBe('2027-03');
  });
});
