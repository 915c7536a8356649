import {
  archiveEmptyAccount,
  editAccount,
  restoreAccount,
} from '@actions/accounts';
import {addEntries} from '@actions/ledger';
import {queryBookBalance, queryLastLineDay} from '@db/queries/bookBalance';
import {openLegacyDatabase} from '../support/legacySqlite';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

const UPDATE_DAY = '2027-03-20';

let runtime;
let accountId;
let updateId;

const queryBook = correctedId =>
  queryBookBalance(
    runtime.database,
    getStoredAccount(runtime, accountId),
    UPDATE_DAY,
    correctedId,
  );

beforeAll(async () => {
  runtime = await createTestRuntime({openDatabase: openLegacyDatabase});
  accountId = await addTestAccount(runtime);
  [updateId] = await addEntries(runtime, [
    {kind: 'balance', accountId, balance: 250_000, date: UPDATE_DAY},
  ]);
});

test('a new statement follows the update of its day', async () => {
  expect(await queryBook(null)).toEqual({
    balance: 250_000,
    previousStatementDay: UPDATE_DAY,
  });
});

test('a correction follows the statement before the original', async () => {
  expect(await queryBook(updateId)).toEqual({
    balance: 300_000,
    previousStatementDay: '2027-03-01',
  });
});

test('the last line’s day is read', async () => {
  expect(await queryLastLineDay(runtime.database, accountId)).toBe(UPDATE_DAY);
});

test('a restored account takes edits again', async () => {
  const cashId = await addTestAccount(runtime, {name: 'Cash', balance: 0});
  const details = {name: 'Wallet', kind: 'cash', isInRunway: false, loan: null};
  await archiveEmptyAccount(runtime, cashId);
  await restoreAccount(runtime, cashId);

  await editAccount(runtime, cashId, details);

  expect(getStoredAccount(runtime, cashId)).toMatchObject({
    ...details,
    archivedDay: null,
  });
});
