import {queryHistoryPage} from '@db/queries/history';
import {queryMonthEntries} from '@db/queries/monthEntries';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {queryUnexplainedUpdates} from '@db/queries/unexplainedUpdates';
import {HISTORY_KINDS} from '@domain/history/historyLine';
import {replayInNode} from '../../dev/node/replayInNode';
import {HISTORY_SAMPLES} from '../../dev/samples/historySamples';
import {openLegacyDatabase} from '../support/legacySqlite';

const NOW = '2027-06-16T10:00';

let currentRuntime;
let legacyRuntime;

const replaySample = async overrides => {
  const sample = HISTORY_SAMPLES.find(({id}) => id === 'mixed-history');
  let idCount = 0;
  const {runtime} = await replayInNode(
    {...sample.createScenario(Date.parse(NOW)), now: NOW},
    {createId: () => `id-${idCount++}`, ...overrides},
  );
  return runtime;
};

beforeAll(async () => {
  currentRuntime = await replaySample({});
  legacyRuntime = await replaySample({openDatabase: openLegacyDatabase});
});

const expectSameRows = async queryRows => {
  const expectedRows = await queryRows(currentRuntime.database);
  expect(expectedRows).not.toHaveLength(0);
  expect(await queryRows(legacyRuntime.database)).toEqual(expectedRows);
};

describe('on the oldest SQLite', () => {
  test.each([
    {},
    {accountId: 'id-0'},
    {month: '2027-05'},
    {categoryId: 'housing'},
    {searchText: 'bank carapic 23,48'},
    {searchText: 'housing'},
    ...HISTORY_KINDS.map(kind => ({kind})),
  ])('History gives the same lines for %j', filter =>
    expectSameRows(
      async database => (await queryHistoryPage(database, filter)).lines,
    ),
  );

  test('History gives the same second page', () =>
    expectSameRows(async database => {
      const {nextCursor} = await queryHistoryPage(database, {}, null, 3);
      return (await queryHistoryPage(database, {}, nextCursor)).lines;
    }));

  test('every transaction has the same detail', () =>
    expectSameRows(async database => {
      const transactions = await database.query(
        'SELECT id FROM transactions ORDER BY id',
      );
      return Promise.all(
        transactions.map(({id}) => queryTransactionDetail(database, id)),
      );
    }));

  test.each([
    {categoryId: 'housing'},
    {categoryId: 'groceries'},
    {normalizedSource: 'studio'},
  ])('a month has the same entries for %j', key =>
    expectSameRows(
      async database =>
        (await queryMonthEntries(database, '2027-06', key, 'EUR')).flows,
    ),
  );

  test.each(['2027-06', undefined])(
    'month %s has the same unexplained updates',
    month =>
      expectSameRows(
        async database =>
          (await queryUnexplainedUpdates(database, month, 'EUR')).flows,
      ),
  );
});
