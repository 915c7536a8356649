import {archiveEmptyAccount} from '@actions/accounts';
import {addEntries, reverseEntries} from '@actions/ledger';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {canCorrect, canName, canReverse} from '@domain/history/historyLine';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

let runtime;
let accountId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  accountId = await addTestAccount(runtime);
});

const date = '2027-03-20';
const queryDetail = id => queryTransactionDetail(runtime.database, id);

const queryAllowedChanges = async transactionId => {
  const {line} = await queryDetail(transactionId);
  const {accounts} = runtime.store.getState();
  return [canCorrect, canReverse, canName].filter(isAllowed =>
    isAllowed(line, accounts),
  );
};

test('an opening can only be corrected', async () => {
  const {openingId} = getStoredAccount(runtime, accountId);

  expect(await queryAllowedChanges(openingId)).toEqual([canCorrect]);
});

test('an update that found a rise cannot be named', async () => {
  const [updateId] = await addEntries(runtime, [
    {kind: 'balance', accountId, date, balance: 310_000},
  ]);

  expect(await queryAllowedChanges(updateId)).toEqual([canCorrect, canReverse]);
});

test('a transfer to an archived account cannot be changed', async () => {
  const targetAccountId = await addTestAccount(runtime, {
    name: 'Card',
    kind: 'debt',
    balance: -100,
  });
  const [transferId] = await addEntries(runtime, [
    {
      kind: 'transfer',
      accountId,
      date,
      amount: 100,
      targetAccountId,
      targetAmount: 100,
    },
  ]);

  await archiveEmptyAccount(runtime, targetAccountId);

  expect(await queryAllowedChanges(transferId)).toEqual([]);
});

test('an adjustment links to its cause and to the update that it keeps true', async () => {
  const [updateId] = await addEntries(runtime, [
    {kind: 'balance', accountId, date, balance: 260_000},
  ]);
  const [expenseId] = await addEntries(runtime, [
    {kind: 'expense', accountId, date: '2027-03-10', amount: 900},
  ]);
  const [adjustmentLink] = (await queryDetail(expenseId)).links;

  const {links} = await queryDetail(adjustmentLink.line.transactionId);

  expect(links).toMatchObject([
    {relation: 'cause', line: {transactionId: expenseId}},
    {relation: 'adjustedUpdate', line: {transactionId: updateId}},
  ]);
});

describe('an update with late expenses', () => {
  const addAdjustedUpdate = async expenseCount => {
    const [updateId] = await addEntries(runtime, [
      {kind: 'balance', accountId, date, balance: 260_000},
    ]);
    for (let index = 0; index < expenseCount; index++) {
      await addEntries(runtime, [
        {kind: 'expense', accountId, date: '2027-03-10', amount: 900},
      ]);
    }
    return updateId;
  };

  test('links to its adjustment', async () => {
    const updateId = await addAdjustedUpdate(1);

    expect((await queryDetail(updateId)).links).toMatchObject([
      {relation: 'receivedAdjustment', line: {amount: 900, status: 'active'}},
    ]);
  });

  test('opens with more adjustments than a page of History holds', async () => {
    const updateId = await addAdjustedUpdate(55);

    expect((await queryDetail(updateId)).line.transactionId).toBe(updateId);
  });

  test('shows its adjustment as reversed once it is reversed', async () => {
    const updateId = await addAdjustedUpdate(1);

    await reverseEntries(runtime, [updateId]);

    expect((await queryDetail(updateId)).links).toMatchObject([
      {relation: 'reversal', line: {amount: 39_100}},
      {relation: 'receivedAdjustment', line: {status: 'reversed'}},
    ]);
  });
});

test('an expense has no link to a receipt that no longer exists', async () => {
  const [expenseId] = await addEntries(runtime, [
    {kind: 'expense', accountId, date, amount: 900, receiptId: 'deleted'},
  ]);

  expect((await queryDetail(expenseId)).receiptId).toBeNull();
});
