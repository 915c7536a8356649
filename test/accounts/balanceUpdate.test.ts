import {createBalanceUpdateSchema} from '@actions/forms/balanceUpdateForm';
import {createCheckInSchema} from '@actions/forms/checkInForm';
import {parseFormValues} from '@actions/forms/formSchema';
import {addEntries} from '@actions/ledger';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';
import {getFormErrors} from './getFormErrors';

let runtime;

const parseUpdate = values =>
  parseFormValues(runtime, createBalanceUpdateSchema, {
    balance: '2700',
    date: '2027-03-31',
    originalId: null,
    isOpeningCorrection: false,
    incomeKind: 'none',
    income: '',
    ...values,
  }).data;
const saveUpdate = values => addEntries(runtime, parseUpdate(values).entries);
const parseCheckIn = rows =>
  parseFormValues(runtime, createCheckInSchema, {rows}).data;
const getEstimate = () => runtime.store.getState().runway.estimate;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('the balance form', () => {
  test('logs missing income before the balance', async () => {
    const accountId = await addTestAccount(runtime);

    await saveUpdate({accountId, incomeKind: 'income', income: '1200'});

    expect(getEstimate().dayCount).toBe(54);
  });

  test('keeps a gain in value out of the burn', async () => {
    const accountId = await addTestAccount(runtime, {kind: 'savings'});

    await saveUpdate({
      accountId,
      balance: '3100',
      incomeKind: 'gain',
      income: '100',
    });

    expect(getEstimate().burnPerDay).toBe(0);
  });

  test('ignores a typed income once nothing is said to be missing', async () => {
    const accountId = await addTestAccount(runtime);

    expect(parseUpdate({accountId, income: '1200'}).entries).toMatchObject([
      {kind: 'balance'},
    ]);
  });

  test('logs income between an earlier balance and the former opening', async () => {
    const accountId = await addTestAccount(runtime, {
      date: '2027-03-31',
      balance: 270_000,
    });

    await saveUpdate({
      accountId,
      date: '2027-03-01',
      balance: '3000',
      income: '1200',
    });

    expect(getEstimate().dayCount).toBe(54);
  });

  test('accepts income with a balance one day before the opening', async () => {
    const accountId = await addTestAccount(runtime);

    await saveUpdate({accountId, date: '2027-02-28', income: '500'});

    expect(getStoredAccount(runtime, accountId)).toMatchObject({
      openingDay: '2027-02-28',
      balance: 300_000,
    });
  });

  test('ignores the opening correction on any other day', async () => {
    const accountId = await addTestAccount(runtime);

    expect(
      parseUpdate({accountId, isOpeningCorrection: true}).correctedId,
    ).toBeNull();
  });

  test('gives the example in docs/runway.md', async () => {
    const bankId = await addTestAccount(runtime);
    const cashId = await addTestAccount(runtime, {
      name: 'Cash',
      kind: 'cash',
      balance: 50_000,
    });

    await saveUpdate({accountId: cashId, date: '2027-03-21', balance: '300'});
    await saveUpdate({accountId: bankId, incomeKind: 'income', income: '1200'});

    expect(getEstimate()).toMatchObject({
      burnPerDay: 6_000,
      unseenSpending: 10_000,
      dayCount: expect.closeTo(48 + 8 / 24),
    });
  });
});

describe('the check-in form', () => {
  test('skips a blank balance but not a zero', async () => {
    const bankId = await addTestAccount(runtime);
    const cashId = await addTestAccount(runtime, {name: 'Cash'});

    expect(
      parseCheckIn([
        {accountId: bankId, balance: ' ', income: ''},
        {accountId: cashId, balance: '0', income: ''},
      ]),
    ).toMatchObject([{accountId: cashId, balance: 0}]);
  });

  test('reads a card’s balance as owed', async () => {
    const accountId = await addTestAccount(runtime, {kind: 'debt', balance: 0});

    expect(
      parseCheckIn([{accountId, balance: '120', income: ''}]),
    ).toMatchObject([{balance: -12_000}]);
  });

  test('checks each row in its own currency', async () => {
    const accountIds = [
      await addTestAccount(runtime),
      await addTestAccount(runtime, {name: 'Yen', currency: 'JPY'}),
    ];
    const rows = accountIds.map(accountId => ({
      accountId,
      balance: '10.5',
      income: '',
    }));

    expect(getFormErrors(runtime, createCheckInSchema, {rows})).toEqual({
      'rows.1.balance': 'JPY has no decimals.',
    });
  });

  test('never dates a balance before the opening', async () => {
    const accountId = await addTestAccount(runtime, {date: '2027-04-01'});

    expect(parseCheckIn([{accountId, balance: '5', income: ''}])).toMatchObject(
      [{date: '2027-04-01'}],
    );
  });
});
