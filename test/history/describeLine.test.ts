import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {saveNamedPart} from '@actions/namedParts';
import {queryHistoryPage} from '@db/queries/history';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {formatMoney} from '@domain/money/formatMoney';
import {listSides} from '@screens/[history]/TransactionDetailScreen/listSides';
import {describeLine, joinCaptions} from '@utils/describeLine';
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

const formatAmount = money => formatMoney(money, '.');
const getContext = () => ({...runtime.store.getState(), formatAmount});

const addEntry = async fields =>
  (await addEntries(runtime, [{accountId, date: '2027-03-20', ...fields}]))[0];

const addLoan = (currency = 'EUR') =>
  addTestAccount(runtime, {
    name: 'Loan',
    kind: 'debt',
    currency,
    balance: -600_000,
    loan: {apr: 6, monthlyPayment: 25_000, payingAccountId: accountId},
  });

const describeHistory = async (id = accountId) => {
  const {lines} = await queryHistoryPage(runtime.database, {accountId: id});
  return lines
    .map(line => describeLine(line, getContext()))
    .map(({title, caption}) => joinCaptions([title, caption]));
};

const describeSides = async transactionId =>
  listSides(
    await queryTransactionDetail(runtime.database, transactionId),
    getContext(),
  ).map(({title, money}) => `${title} ${formatAmount(money)}`);

test.each([
  [260_000, 'Unexplained spending · Tap to name a part'],
  [300_000, 'Balance confirmed · Nothing unexplained'],
  [310_000, 'More than expected · Balance update'],
])('an update from 300000 to %d reads "%s"', async (balance, expectedText) => {
  await addEntry({kind: 'balance', balance});

  expect(await describeHistory()).toEqual([expectedText, 'Starting balance']);
});

test('a former opening says what is left to name, instead of reading as a rise', async () => {
  await addEntry({kind: 'balance', balance: 350_000, date: '2027-02-01'});

  expect(await describeHistory()).toEqual([
    'Update adjusted · An earlier balance was added',
    'Former starting balance · €500.00 left to name',
    'Starting balance',
  ]);
});

test('a rise from zero does not read as an opening', async () => {
  const cashId = await addTestAccount(runtime, {name: 'Cash', balance: 0});

  await addEntry({kind: 'balance', accountId: cashId, balance: 5_000});

  expect(await describeHistory(cashId)).toEqual([
    'More than expected · Balance update',
    'Starting balance',
  ]);
});

test('a replaced opening still reads as an opening', async () => {
  const {openingId, openingDay: date} = getStoredAccount(runtime, accountId);

  await correctEntry(runtime, openingId, {
    kind: 'balance',
    accountId,
    date,
    balance: 100,
  });

  expect(await describeHistory()).toEqual([
    'Starting balance',
    'Reversal · Cancels a balance you entered',
    'Starting balance',
  ]);
});

test('a fall that a late expense explains is no longer called unexplained spending', async () => {
  await addEntry({kind: 'balance', balance: 260_000});

  await addEntry({kind: 'expense', amount: 40_000, date: '2027-03-10'});

  expect(await describeHistory()).toContain(
    'Balance update · Nothing unexplained',
  );
});

test('an update lists the categories of its named parts', async () => {
  const transactionId = await addEntry({kind: 'balance', balance: 260_000});
  const part = {transactionId, amount: 10_000, note: '', isOneOff: false};

  await saveNamedPart(runtime, {...part, categoryId: 'housing'});
  await saveNamedPart(runtime, {...part, categoryId: 'car'});

  expect(await describeHistory()).toContain(
    'Balance update · €200.00 left to name · Housing, Car',
  );
});

test('an adjustment names a correction as its cause', async () => {
  const expense = {kind: 'expense', accountId, amount: 900, date: '2027-03-10'};
  const expenseId = await addEntry(expense);
  await addEntry({kind: 'balance', balance: 260_000});

  await correctEntry(runtime, expenseId, {...expense, amount: 800});

  expect(await describeHistory()).toContain(
    'Update adjusted · An earlier entry was corrected',
  );
});

test('an update of a loan is not called spending', async () => {
  const loanId = await addLoan();

  await addEntry({kind: 'balance', accountId: loanId, balance: -610_000});

  expect(await describeHistory(loanId)).toEqual([
    'Amount owed updated · Not spending',
    'Owed at the start',
  ]);
});

test('a reversed transfer keeps its direction on the receiving side', async () => {
  const targetAccountId = await addTestAccount(runtime, {name: 'Cash'});
  const transferId = await addEntry({
    kind: 'transfer',
    amount: 100,
    targetAccountId,
    targetAmount: 100,
  });

  await reverseEntries(runtime, [transferId]);

  expect(await describeHistory(targetAccountId)).toEqual([
    'Reversal · Cancels “From Bank”',
    'From Bank',
    'Starting balance',
  ]);
});

test('an income moves from its source to the account', async () => {
  const incomeId = await addEntry({
    kind: 'income',
    amount: 50_000,
    source: 'Studio',
  });

  expect(await describeSides(incomeId)).toEqual([
    'Studio −\u2060€500.00',
    'Bank €500.00',
  ]);
});

test('a payment splits into principal and interest', async () => {
  const paymentId = await addEntry({
    kind: 'payment',
    amount: 25_000,
    targetAccountId: await addLoan(),
    targetAmount: 22_000,
  });

  expect(await describeSides(paymentId)).toEqual([
    'Bank −\u2060€250.00',
    'Loan €220.00',
    'Interest €30.00',
  ]);
});

test('the loan side of a payment says what is still owed', async () => {
  const paymentId = await addEntry({
    kind: 'payment',
    amount: 25_000,
    targetAccountId: await addLoan(),
    targetAmount: 22_000,
  });
  const detail = await queryTransactionDetail(runtime.database, paymentId);

  const [, loanSide] = listSides(detail, getContext());

  expect(loanSide.subtitle).toBe('€5,780.00 owed after this');
});

test('a payment across currencies gives its interest in the currency of the loan', async () => {
  const paymentId = await addEntry({
    kind: 'payment',
    amount: 23_000,
    foreignMoney: {amount: 25_000, currency: 'USD'},
    targetAccountId: await addLoan('USD'),
    targetAmount: 22_000,
  });

  expect(await describeSides(paymentId)).toEqual([
    'Bank −\u2060€230.00',
    'Loan $220.00',
    'Interest $30.00',
  ]);
});
