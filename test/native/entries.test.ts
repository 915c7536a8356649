import {editAccount} from '@actions/accounts';
import {saveCategory} from '@actions/categories';
import {addEntries, reverseEntries} from '@actions/ledger';
import {queryCategorySuggestion} from '@db/queries/categorySuggestion';
import {queryLastPaymentDay} from '@db/queries/loanPayments';
import {queryRecentFlows} from '@db/queries/recentFlows';
import {openLegacyDatabase} from '../support/legacySqlite';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

let runtime;
let bankId;
let cashId;
let loanId;

beforeAll(async () => {
  runtime = await createTestRuntime({openDatabase: openLegacyDatabase});
  bankId = await addTestAccount(runtime);
  cashId = await addTestAccount(runtime, {name: 'Cash'});
  loanId = await addTestAccount(runtime, {
    name: 'Loan',
    kind: 'debt',
    balance: -100_000,
    loan: {apr: 6, monthlyPayment: 1_000, payingAccountId: bankId},
  });
  const entry = {accountId: bankId, amount: 1_000, date: '2027-03-10'};
  const income = {...entry, kind: 'income'};
  const payment = {
    ...entry,
    kind: 'payment',
    targetAccountId: loanId,
    targetAmount: 500,
  };
  const transactionIds = await addEntries(runtime, [
    {...income, source: 'studio'},
    {...income, source: '2024', categoryId: 'sales'},
    {...income, source: 'Studio'},
    {...income, accountId: cashId},
    payment,
    {...payment, date: '2027-03-15', isOneOff: true},
    {...payment, date: '2027-03-20'},
    {...income, source: 'Typo'},
  ]);
  await reverseEntries(runtime, transactionIds.slice(-2));
}, 60_000);

test('recent sources are distinct, newest first, without reversed entries', async () => {
  const {sources} = await queryRecentFlows(runtime.database, 'income');

  expect(sources.map(({source}) => source)).toEqual(['Studio', '2024']);
});

test('recent accounts lead with the one last used', async () => {
  const {accountIds} = await queryRecentFlows(runtime.database, 'income');

  expect(accountIds).toEqual([cashId, bankId]);
});

test('a source made of digits finds its previous entry', async () => {
  const suggestion = await queryCategorySuggestion(runtime.database, {
    type: 'income',
    source: '2024',
  });

  expect(suggestion).toEqual({categoryId: 'sales', origin: 'previousEntry'});
});

test('the last payment ignores one-off and reversed payments', async () => {
  expect(await queryLastPaymentDay(runtime.database, loanId)).toBe(
    '2027-03-10',
  );
});

test('a category is added and then renamed', async () => {
  const category = {name: 'Pets', type: 'expense', icon: 'paw'};
  const id = await saveCategory(runtime, category);

  await saveCategory(runtime, {...category, name: "Dog's; --"}, id);

  expect(runtime.store.getState().categories.at(-1)).toEqual({
    ...category,
    id,
    name: "Dog's; --",
  });
});

test('a loan takes new terms', async () => {
  const loan = {apr: 4.25, monthlyPayment: 2_000, payingAccountId: cashId};

  await editAccount(runtime, loanId, {
    ...getStoredAccount(runtime, loanId),
    loan,
  });

  expect(getStoredAccount(runtime, loanId).loan).toEqual(loan);
});
