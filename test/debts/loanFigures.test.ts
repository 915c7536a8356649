import fc from 'fast-check';
import {calculateDebtTotals} from '@domain/ledger/debtTotals';
import {
  calculatePayoff,
  getDefaultInterest,
  getDefaultPayment,
  getMonthlyService,
  getPayoffDay,
} from '@domain/ledger/loan';
import {createConverter} from '@domain/money/rates';

const createLoan = (owed, apr, monthlyPayment, currency = 'EUR') => ({
  currency,
  balance: 0 - owed,
  loan: {apr, monthlyPayment},
});

/** The payment exceeds the first month's interest by at least 1% of what is owed. */
const repayableLoanArbitrary = fc
  .record({
    owed: fc.integer({min: 100_000, max: 100_000_000}),
    apr: fc
      .integer({min: 1, max: 20_000})
      .map(basisPoints => basisPoints / 100),
    principalPercent: fc.integer({min: 1, max: 120}),
  })
  .map(({owed, apr, principalPercent}) =>
    createLoan(
      owed,
      apr,
      Math.ceil(owed * (apr / 1200 + principalPercent / 100)),
    ),
  );

test('the number of payments agrees with the annuity formula', () => {
  fc.assert(
    fc.property(repayableLoanArbitrary, ({balance, loan}) => {
      const monthlyRate = loan.apr / 1200;
      const exactCount =
        -Math.log1p((monthlyRate * balance) / loan.monthlyPayment) /
        Math.log1p(monthlyRate);

      const {paymentCount} = calculatePayoff({balance, loan});

      // The tolerance covers rounding each month's interest to a minor unit.
      expect(paymentCount).toBeGreaterThanOrEqual(Math.ceil(exactCount - 0.05));
      expect(paymentCount).toBeLessThanOrEqual(Math.ceil(exactCount + 0.05));
    }),
  );
});

test('the prefilled payments clear the loan exactly as forecast', () => {
  fc.assert(
    fc.property(repayableLoanArbitrary, account => {
      const {paymentCount, totalInterest} = calculatePayoff(account);
      const state = {...account};
      let paidAmount = 0;

      for (let index = 0; index < paymentCount; index++) {
        const payment = getDefaultPayment(state);
        state.balance += payment - getDefaultInterest(state, payment);
        paidAmount += payment;
      }

      expect(state.balance).toBe(0);
      expect(paidAmount).toBe(totalInterest - account.balance);
    }),
  );
});

test('an interest-free loan ends with a part payment', () => {
  expect(calculatePayoff(createLoan(100_000, 0, 30_000))).toEqual({
    status: 'scheduled',
    paymentCount: 4,
    totalInterest: 0,
  });
});

test.each([
  ['equals the interest', 12, 6_000],
  ['is below the interest', 12, 5_999],
  ['is zero', 0, 0],
])('a payment that %s never clears the loan', (_, apr, monthlyPayment) => {
  expect(calculatePayoff(createLoan(600_000, apr, monthlyPayment))).toEqual({
    status: 'never',
  });
});

test('a pay-off over a century away has no date', () => {
  expect(calculatePayoff(createLoan(1e14, 0, 1))).toEqual({
    status: 'beyondHorizon',
  });
});

test.each([
  ['with no payment yet, counts from today', null, '2027-06-10'],
  ['counts from a recent payment', '2027-02-20', '2027-05-20'],
  ['with a payment overdue, starts today', '2026-11-01', '2027-05-10'],
])('the pay-off date %s', (_, lastPaymentDay, expectedDay) => {
  expect(getPayoffDay(3, lastPaymentDay, '2027-03-10')).toBe(expectedDay);
});

test('a repaid loan has no monthly service', () => {
  expect(getMonthlyService(createLoan(0, 12, 30_000))).toBe(0);
});

describe('totals', () => {
  const converter = createConverter([
    {currency: 'EUR', base: 'USD', rate: 0.5, date: '2027-03-01'},
  ]);
  const calculateTotals = (...debts) =>
    calculateDebtTotals(debts, converter, 'EUR');

  test('convert to the home currency', () => {
    expect(
      calculateTotals(
        createLoan(600_000, 12, 30_000),
        createLoan(200_000, 6, 10_000, 'USD'),
      ),
    ).toMatchObject({
      owed: 700_000,
      monthlyInterest: 6_500,
      monthlyService: 35_000,
    });
  });

  test('are not lowered by a card in credit', () => {
    const card = {currency: 'EUR', balance: 5_000, loan: null};

    expect(calculateTotals(createLoan(10_000, 0, 0), card).owed).toBe(10_000);
  });

  test('leave out and list a debt with no rate', () => {
    const loan = createLoan(600_000, 12, 30_000, 'ALL');

    expect(calculateTotals(loan)).toMatchObject({
      owed: 0,
      unratedDebts: [loan],
    });
  });
});
