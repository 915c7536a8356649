import {createLockContext, queryActiveLocks} from '@db/queries/pathLocks';
import {queryUnexpiredWarranties} from '@db/queries/reminders';
import {queryReceiptStats, queryStreak} from '@db/queries/streaks';
import {STEP_LOCKS} from '@domain/habit/pathSteps';
import {replayInNode} from '../../dev/node/replayInNode';
import {openLegacyDatabase} from '../support/legacySqlite';

const TODAY = '2027-03-31';

const createReceiptStep = (day, shop) => ({
  at: `${day}T10:00`,
  do: 'receipt',
  id: shop,
  iic: day.slice(-2).repeat(16),
  shop,
  items: [{name: 'Banane', quantity: 1, unit: 'kg', lineTotal: 1.5}],
});

const STEPS = [
  {at: '2027-03-01T10:00', do: 'account', name: 'Bank', balance: '3000'},
  // A Sunday and the Monday after it.
  createReceiptStep('2027-03-28', 'Lipa'),
  createReceiptStep('2027-03-29', 'Bor'),
  {at: '2027-03-29T11:00', do: 'warranty', of: 'Bor', until: TODAY},
  {at: '2027-03-30T10:00', do: 'income', account: 'Bank', amount: '10'},
  {at: '2027-03-31T10:00', do: 'balance', account: 'Bank', amount: '2700'},
];

const playSteps = async (stepCount = STEPS.length) => {
  const scenario = {now: `${TODAY}T12:00`, steps: STEPS.slice(0, stepCount)};
  return (await replayInNode(scenario, {openDatabase: openLegacyDatabase}))
    .runtime;
};

describe('on the oldest SQLite', () => {
  test.each([
    ['an opening alone unlocks nothing', 1, STEP_LOCKS],
    [
      'one receipt does not unlock shops',
      2,
      ['naming', 'spending', 'priceInDays', 'trend', 'shops'],
    ],
    ['a month of use unlocks everything', STEPS.length, []],
  ])('%s', async (_, stepCount, expectedLocks) => {
    const {database, store} = await playSteps(stepCount);

    expect(
      await queryActiveLocks(
        database,
        STEP_LOCKS,
        createLockContext(store.getState()),
      ),
    ).toEqual(expectedLocks);
  });

  test('the streak counts the last days of a long month', async () => {
    const {database} = await playSteps();

    expect(await queryStreak(database, 'day', TODAY)).toMatchObject({
      current: 2,
      isRunningPeriodKept: true,
    });
  });

  test('receipt stats start each week on Monday', async () => {
    const {database} = await playSteps();

    expect(await queryReceiptStats(database, TODAY)).toMatchObject({
      receiptCount: 2,
      thisWeekCount: 1,
      streak: {current: 2},
    });
  });

  test('a warranty is listed on its last day', async () => {
    const {database} = await playSteps();

    expect(await queryUnexpiredWarranties(database, TODAY)).toMatchObject([
      {shopName: 'Bor', warrantyUntil: TODAY},
    ]);
  });
});
