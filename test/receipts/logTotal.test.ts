import {addEntries, reverseEntries} from '@actions/ledger';
import {deleteReceipt} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {queryReceiptDetail} from '@db/queries/receiptDetail';
import {queryTransaction} from '@db/queries/transactions';
import {
  createQrInput,
  createReceiptRuntime,
  scanAndSave,
} from '../support/receiptFixtures';
import {addTestAccount, getStoredAccount} from '../support/testRuntime';

let runtime;

beforeEach(async () => {
  runtime = await createReceiptRuntime();
});

const logTotal = (receiptId, payment) =>
  logReceiptTotal(runtime, receiptId, {
    accountId: runtime.accountId,
    categoryId: 'groceries',
    ...payment,
  });
const getBalance = () => getStoredAccount(runtime, runtime.accountId).balance;

test('two simultaneous taps log one expense', async () => {
  const receiptId = await scanAndSave(runtime);

  await Promise.allSettled([logTotal(receiptId), logTotal(receiptId)]);

  expect(getBalance()).toBe(299_565);
});

test('a total can be logged again after an undo', async () => {
  const receiptId = await scanAndSave(runtime);
  await reverseEntries(runtime, await logTotal(receiptId));

  await logTotal(receiptId);

  expect(getBalance()).toBe(299_565);
});

test('a pending receipt can be logged', async () => {
  runtime.resolver.failure = 'http404';

  await logTotal(await scanAndSave(runtime));

  expect(getBalance()).toBe(299_565);
});

test('a return raises the balance', async () => {
  await logTotal(await scanAndSave(runtime, createQrInput({total: '-4.35'})));

  expect(getBalance()).toBe(300_435);
});

test.each([
  ['08:00', false, 199_565],
  ['09:30', false, 200_000],
  ['09:30', true, 199_565],
])(
  'a 09:15 purchase with an update at %s and isTakenNow %s leaves %i',
  async (time, isTakenNow, expectedBalance) => {
    runtime.setNow('2027-03-31T' + time);
    await addEntries(runtime, [
      {
        kind: 'balance',
        accountId: runtime.accountId,
        balance: 200_000,
        date: '2027-03-31',
      },
    ]);
    runtime.setNow('2027-03-31T20:00');

    await logTotal(await scanAndSave(runtime), {isTakenNow});

    expect(getBalance()).toBe(expectedBalance);
  },
);

test('an account in another currency keeps both amounts', async () => {
  const accountId = await addTestAccount(runtime, {
    name: 'Dollars',
    currency: 'USD',
  });

  const [transactionId] = await logTotal(await scanAndSave(runtime), {
    accountId,
    accountAmount: 480,
  });

  const {lines, foreignMoney} = await queryTransaction(
    runtime.database,
    transactionId,
  );
  expect([lines[0], foreignMoney]).toMatchObject([
    {amount: -480, currency: 'USD'},
    {amount: 435, currency: 'EUR'},
  ]);
});

test('the account last used at the shop is offered', async () => {
  const accountId = await addTestAccount(runtime, {name: 'Second'});
  await logTotal(await scanAndSave(runtime), {accountId});

  const receiptId = await scanAndSave(
    runtime,
    createQrInput({serialNumber: 2, total: '1.00'}),
  );

  expect(await queryReceiptDetail(runtime.database, receiptId)).toMatchObject({
    lastAccountId: accountId,
  });
});

test.each([
  [true, 300_000],
  [false, 299_565],
])(
  'deleting with reversesExpense %s leaves %i',
  async (reversesExpense, expectedBalance) => {
    const receiptId = await scanAndSave(runtime);
    await logTotal(receiptId);

    await deleteReceipt(runtime, receiptId, {reversesExpense});

    expect(getBalance()).toBe(expectedBalance);
  },
);
