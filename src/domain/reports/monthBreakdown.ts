import type {Day, Month} from '../calendar/day';
import {groupBy} from '../collections';
import {sumAmounts} from '../ledger/transaction';
import {roundAmount, type Money} from '../money/money';
import type {Converter} from '../money/rates';

/** A positive `amount` adds to the total of its `type`. */
export interface MonthFlow extends Money {
  type: 'income' | 'spending' | 'unexplained';
  date: Day;
  /** The category id, or an income's normalised source. Empty if it has none. */
  key: string;
  source: string;
}

/** Amounts are in `currency`; lists descend by amount. */
export interface MonthBreakdown {
  month: Month;
  currency: string;
  /** Whether an amount was converted from another currency. */
  hasConversions: boolean;
  spending: {categoryId: string | null; amount: number}[];
  /** Falls less rises less named parts. */
  unexplainedAmount: number;
  income: {source: string; normalizedSource: string; amount: number}[];
  /** Currencies whose flows are left out because they have no rate. */
  unratedCurrencies: {spending: string[]; income: string[]};
}

const sumByKey = (flows: MonthFlow[]) =>
  [...groupBy(flows, flow => flow.key)]
    .map(([key, group]) => ({
      key,
      source: group[0]!.source,
      amount: roundAmount(sumAmounts(group)),
    }))
    .filter(({amount}) => amount !== 0)
    .sort((left, right) => right.amount - left.amount);

export const calculateMonthBreakdown = (
  month: Month,
  flows: readonly MonthFlow[],
  converter: Converter,
  currency: string,
): MonthBreakdown => {
  const unrated = {spending: new Set<string>(), income: new Set<string>()};
  const convertedFlows: MonthFlow[] = [];
  for (const flow of flows) {
    const amount = converter.convertMoney(flow, currency, flow.date);
    if (amount === null) {
      unrated[flow.type === 'income' ? 'income' : 'spending'].add(
        flow.currency,
      );
    } else {
      convertedFlows.push({...flow, amount});
    }
  }
  const getFlows = (type: MonthFlow['type']) =>
    convertedFlows.filter(flow => flow.type === type);

  return {
    month,
    currency,
    hasConversions: convertedFlows.some(flow => flow.currency !== currency),
    spending: sumByKey(getFlows('spending')).map(({key, amount}) => ({
      categoryId: key || null,
      amount,
    })),
    unexplainedAmount: roundAmount(sumAmounts(getFlows('unexplained'))),
    income: sumByKey(getFlows('income')).map(({key, source, amount}) => ({
      source,
      normalizedSource: key,
      amount,
    })),
    unratedCurrencies: {
      spending: [...unrated.spending],
      income: [...unrated.income],
    },
  };
};
