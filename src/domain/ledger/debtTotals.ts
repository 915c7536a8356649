import {sumBy} from '../collections';
import {canConvert, type Converter} from '../money/rates';
import {isLoan, type Account} from './account';
import {getAmountOwed, getMonthlyInterest, getMonthlyService} from './loan';

/** Amounts are unrounded minor units of the home currency. */
export interface DebtTotals {
  owed: number;
  monthlyInterest: number;
  monthlyService: number;
  /** Left out of the amounts, because their currency has no rate. */
  unratedDebts: Account[];
}

export const calculateDebtTotals = (
  debts: readonly Account[],
  converter: Converter,
  homeCurrency: string,
): DebtTotals => {
  const sumHomeAmounts = <Debt extends Account>(
    accounts: readonly Debt[],
    getAmount: (debt: Debt) => number,
  ) =>
    sumBy(accounts, debt => {
      const money = {amount: getAmount(debt), currency: debt.currency};
      return converter.convertMoney(money, homeCurrency) ?? 0;
    });
  const loans = debts.filter(isLoan);
  return {
    owed: sumHomeAmounts(debts, ({balance}) => getAmountOwed(balance)),
    monthlyInterest: sumHomeAmounts(loans, getMonthlyInterest),
    monthlyService: sumHomeAmounts(loans, getMonthlyService),
    unratedDebts: debts.filter(
      ({balance, currency}) =>
        balance < 0 && !canConvert(converter, currency, homeCurrency),
    ),
  };
};
