import {
  archiveEmptyAccount,
  editAccount,
  previewArchive,
  restoreAccount,
} from '@actions/accounts';
import {createArchiveSchema} from '@actions/forms/archiveForm';
import {parseFormValues} from '@actions/forms/formSchema';
import {addEntries} from '@actions/ledger';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

let runtime;
let bankId;

const addOtherAccount = fields =>
  addTestAccount(runtime, {name: 'Other', balance: 30_000, ...fields});
const addLoan = (payingAccountId = bankId) =>
  addTestAccount(runtime, {
    name: 'Loan',
    kind: 'debt',
    balance: -50_000,
    loan: {apr: 5, monthlyPayment: 10_000, payingAccountId},
  });
const submitArchive = (accountId, values = {}) => {
  const {data} = parseFormValues(runtime, createArchiveSchema, {
    accountId,
    date: '2027-03-31',
    isMoved: true,
    otherAccountId: bankId,
    otherAmount: '',
    isInBalance: false,
    isOneOff: false,
    ...values,
  });
  return archiveEmptyAccount(runtime, accountId, data.closingEntry);
};
const getBankBalance = () => getStoredAccount(runtime, bankId).balance;
const getRunway = () => runtime.store.getState().runway;

beforeEach(async () => {
  runtime = await createTestRuntime();
  bankId = await addTestAccount(runtime);
});

test('the remainder moves to the other account', async () => {
  await submitArchive(await addOtherAccount());

  expect(getBankBalance()).toBe(330_000);
});

test('a remainder already in today’s balance is not counted twice', async () => {
  await addEntries(runtime, [
    {kind: 'balance', accountId: bankId, balance: 330_000, date: '2027-03-31'},
  ]);

  await submitArchive(await addOtherAccount(), {isInBalance: true});

  expect(getBankBalance()).toBe(330_000);
});

test('across currencies, the typed amount arrives', async () => {
  await submitArchive(await addOtherAccount({currency: 'USD'}), {
    otherAmount: '275',
  });

  expect(getBankBalance()).toBe(327_500);
});

test('a card is repaid from the other account', async () => {
  await submitArchive(await addOtherAccount({kind: 'debt', balance: -12_000}));

  expect(getBankBalance()).toBe(288_000);
});

test('a loan is paid off from the other account', async () => {
  await submitArchive(await addLoan());

  expect(getBankBalance()).toBe(250_000);
});

test.each([
  {isOneOff: false, burnPerDay: 1_000},
  {isOneOff: true, burnPerDay: 0},
])(
  'a spent remainder with isOneOff $isOneOff gives a burn of $burnPerDay',
  async ({isOneOff, burnPerDay}) => {
    await addEntries(runtime, [
      {
        kind: 'balance',
        accountId: bankId,
        balance: 300_000,
        date: '2027-03-31',
      },
    ]);

    await submitArchive(await addOtherAccount(), {isMoved: false, isOneOff});

    expect(getRunway().estimate.burnPerDay).toBe(burnPerDay);
  },
);

test('the preview drops the archived account’s pace, as the save does', async () => {
  const accountId = await addOtherAccount();
  await addEntries(runtime, [
    {kind: 'balance', accountId, balance: 0, date: '2027-03-16'},
    {kind: 'balance', accountId: bankId, balance: 200_000, date: '2027-03-31'},
  ]);
  const preview = await previewArchive(runtime, accountId, null);

  await submitArchive(accountId);

  expect(preview).toEqual(getRunway());
});

test('the last account that is not a loan cannot be archived', async () => {
  await addLoan();

  await expect(archiveEmptyAccount(runtime, bankId)).rejects.toThrow(
    'Bank is your only account',
  );
});

test('the account that pays a loan cannot be archived', async () => {
  const accountId = await addOtherAccount();
  await addLoan(accountId);

  await expect(submitArchive(accountId)).rejects.toThrow(
    'Loan is paid from Other',
  );
});

test('a loan is not restored before its paying account', async () => {
  const accountId = await addOtherAccount();
  const loanId = await addLoan(accountId);
  await submitArchive(loanId);
  await submitArchive(accountId);

  await expect(restoreAccount(runtime, loanId)).rejects.toThrow(
    'Restore that account first',
  );
});

test.each([
  ['bank', 'debt'],
  ['debt', 'cash'],
])('an edit cannot turn kind %s into %s', async (kind, nextKind) => {
  const accountId = await addOtherAccount({kind});
  const details = {name: 'Other', kind: nextKind, isInRunway: true, loan: null};

  await expect(editAccount(runtime, accountId, details)).rejects.toThrow(
    'can’t become a debt',
  );
});

test('a name that an archived account holds is refused as such', async () => {
  await archiveEmptyAccount(runtime, await addOtherAccount({balance: 0}));

  await expect(addOtherAccount()).rejects.toThrow('An archived account');
});
