import {createFlowSchema, toFlowFormValues} from '@actions/forms/flowForm';
import {parseFormValues} from '@actions/forms/formSchema';
import {createLoanSchema, toLoanFormValues} from '@actions/forms/loanForm';
import {
  createPaymentSchema,
  toPaymentFormValues,
} from '@actions/forms/paymentForm';
import {addEntries} from '@actions/ledger';
import {queryTransaction} from '@db/queries/transactions';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

describe.each(['.', ','])('with the decimal mark "%s"', decimalMark => {
  let runtime;
  let accountId;

  beforeEach(async () => {
    runtime = await createTestRuntime({decimalMark});
    accountId = await addTestAccount(runtime);
  });

  const saveEntry = async entry => {
    const [transactionId] = await addEntries(runtime, [entry]);
    return queryTransaction(runtime.database, transactionId);
  };

  const addLoan = currency =>
    addTestAccount(runtime, {
      name: 'Loan',
      kind: 'debt',
      currency,
      balance: -900_000,
      loan: {apr: 6.125, monthlyPayment: 125_000, payingAccountId: accountId},
    });

  test.each([
    ['income', null],
    ['expense', {amount: 1_250, currency: 'KWD'}],
    ['refund', {amount: 20_000, currency: 'JPY'}],
  ])(
    'the form restores every field of a saved %s',
    async (kind, foreignMoney) => {
      const entry = {
        kind,
        accountId,
        amount: 123_456,
        foreignMoney,
        date: '2027-03-12',
        source: 'Market',
        note: 'Two\nlines',
        categoryId: 'gifts',
        receiptId: 'receipt-1',
        isOneOff: true,
        isInBalance: false,
      };

      const values = toFlowFormValues(await saveEntry(entry), decimalMark);

      expect(parseFormValues(runtime, createFlowSchema, values).data).toEqual(
        entry,
      );
    },
  );

  test.each([
    ['EUR', null],
    ['USD', {amount: 32_000, currency: 'USD'}],
  ])(
    'the form restores a payment on a loan in %s',
    async (currency, foreignMoney) => {
      const entry = {
        kind: 'payment',
        accountId,
        amount: 30_000,
        foreignMoney,
        targetAccountId: await addLoan(currency),
        targetAmount: 25_500,
        date: '2027-03-12',
        isOneOff: true,
        isInBalance: false,
      };

      const values = toPaymentFormValues(await saveEntry(entry), decimalMark);

      expect(
        parseFormValues(runtime, createPaymentSchema, values).data,
      ).toEqual(entry);
    },
  );

  test('the form restores the terms of a loan', async () => {
    const account = getStoredAccount(runtime, await addLoan('KWD'));

    const values = toLoanFormValues(account, '2027-03-31', decimalMark);

    expect(
      parseFormValues(runtime, createLoanSchema, values).data.loan,
    ).toEqual(account.loan);
  });
});
