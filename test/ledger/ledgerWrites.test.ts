import {addEntries, correctEntry} from '@actions/ledger';
import {openRuntime} from '@actions/openRuntime';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

let runtime;
let accountId;

const createExpense = (date, amount = 1_000) => ({
  kind: 'expense',
  accountId,
  amount,
  date,
});
const moveOpening = date =>
  correctEntry(runtime, getStoredAccount(runtime, accountId).openingId, {
    kind: 'balance',
    accountId,
    balance: 300_000,
    date,
  });

beforeEach(async () => {
  runtime = await createTestRuntime();
  accountId = await addTestAccount(runtime);
});

test.each([
  'UPDATE lines SET amount = 0',
  'DELETE FROM lines',
  "UPDATE transactions SET note = 'edited'",
  'DELETE FROM transactions',
])('the database rejects %s', async sql => {
  await expect(runtime.database.batch([{sql}])).rejects.toMatchObject({
    message: expect.stringContaining('append-only'),
  });
});

test('entries saved together are all refused if one is', async () => {
  const entries = [createExpense('2027-03-05'), createExpense('2027-02-05')];

  await expect(addEntries(runtime, entries)).rejects.toMatchObject({
    violation: {code: 'beforeOpening'},
  });

  expect(getStoredAccount(runtime, accountId).balance).toBe(300_000);
});

test('concurrent writes each see the previous one', async () => {
  await Promise.all([
    addEntries(runtime, [
      {kind: 'balance', accountId, balance: 200_000, date: '2027-03-20'},
    ]),
    addEntries(runtime, [createExpense('2027-03-10')]),
    addEntries(runtime, [createExpense('2027-03-25')]),
  ]);

  expect(getStoredAccount(runtime, accountId).balance).toBe(199_000);
});

test('a balance of 10^15 minor units is refused', async () => {
  const income = {
    kind: 'income',
    accountId,
    amount: 1e15 - 300_000,
    date: '2027-03-05',
  };

  await expect(addEntries(runtime, [income])).rejects.toMatchObject({
    violation: {code: 'balanceOutOfRange'},
  });
});

test('an opening can move to any date before the first entry', async () => {
  await addEntries(runtime, [createExpense('2027-03-10')]);

  await moveOpening('2027-03-09');

  expect(getStoredAccount(runtime, accountId)).toMatchObject({
    openingDay: '2027-03-09',
    balance: 299_000,
  });
});

test('an opening cannot move past the first entry', async () => {
  await addEntries(runtime, [createExpense('2027-03-10')]);

  await expect(moveOpening('2027-03-11')).rejects.toMatchObject({
    violation: {code: 'openingAfterEntries'},
  });
});

test('a database from a newer version is not opened', async () => {
  await runtime.database.batch([{sql: 'PRAGMA user_version = 99'}]);

  await expect(openRuntime(runtime.services)).rejects.toThrow('version 99');
});
