import type {Runtime} from '@actions/runtime';
import {queryMonthBreakdown} from '@db/queries/monthBreakdown';
import {
  addDays,
  findEarliestDay,
  offsetMonth,
  toMonth,
  type Month,
} from '@domain/calendar/day';
import {isLoan} from '@domain/ledger/account';
import {getMonthlyInterest} from '@domain/ledger/loan';
import {MAX_FUTURE_DAYS} from '@domain/limits';
import {toMajorUnits} from '@domain/money/money';
import {getRunwayDays} from '@domain/runway/countdown';
import {getWorthInDays} from '@domain/runway/lens';

const reportMonth = async ({database, store}: Runtime, month: Month) => {
  const {categories, settings} = store.getState();
  const {homeCurrency} = settings;
  const breakdown = await queryMonthBreakdown(database, month, homeCurrency);
  return {
    spending: Object.fromEntries(
      breakdown.spending.map(({categoryId, amount}) => [
        categories.find(({id}) => id === categoryId)?.name ?? '',
        toMajorUnits(amount, homeCurrency),
      ]),
    ),
    unexplained: toMajorUnits(breakdown.unexplainedAmount, homeCurrency),
    income: Object.fromEntries(
      breakdown.income.map(({source, amount}) => [
        source,
        toMajorUnits(amount, homeCurrency),
      ]),
    ),
  };
};

const reportMonths = async (runtime: Runtime) => {
  const {accounts, today} = runtime.store.getState();
  const firstDay = findEarliestDay(accounts.map(({openingDay}) => openingDay));
  const lastMonth = toMonth(addDays(today, MAX_FUTURE_DAYS));
  const months: Record<Month, Awaited<ReturnType<typeof reportMonth>>> = {};
  for (
    let month = toMonth(firstDay ?? today);
    month <= lastMonth;
    month = offsetMonth(month, 1)
  ) {
    months[month] = await reportMonth(runtime, month);
  }
  return months;
};

export const reportLedger = async (runtime: Runtime) => {
  const state = runtime.store.getState();
  const {accounts, runway, settings} = state;
  const runwayDays = getRunwayDays(runway, runtime.services.getNow());
  return {
    balances: Object.fromEntries(
      accounts.map(({name, balance, currency}) => [
        name,
        toMajorUnits(balance, currency),
      ]),
    ),
    burnPerDay:
      runway.estimate &&
      toMajorUnits(runway.estimate.burnPerDay, settings.homeCurrency),
    runwayDays: runwayDays === Infinity ? 'infinite' : runwayDays,
    months: await reportMonths(runtime),
    loans: Object.fromEntries(
      accounts.filter(isLoan).map(account => {
        const {name, currency, loan} = account;
        const payment = {amount: loan.monthlyPayment, currency};
        return [
          name,
          {
            monthlyInterest: toMajorUnits(
              getMonthlyInterest(account),
              currency,
            ),
            dragDays: getWorthInDays(payment, state),
          },
        ];
      }),
    ),
  };
};
