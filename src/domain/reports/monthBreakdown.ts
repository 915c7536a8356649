import type {Day} from '../calendar/day';
import {groupBy} from '../collections';
import {sumAmounts} from '../ledger/transaction';
import {roundAmount, type Money} from '../money/money';
import type {Converter} from '../money/rates';

/** A positive `amount` adds to the total of its `type`. */
export interface MonthFlow extends Money {
  type: 'income' | 'spending' | 'fall' | 'namedPart';
  date: Day;
  /** The category id, or an income's normalised source. Empty if it has none. */
  key: string;
  source: string;
}

/** Amounts are in the home currency; lists descend by amount. */
export interface MonthBreakdown {
  spending: {categoryId: string | null; amount: number}[];
  /** Falls less rises less named parts. */
  unexplainedAmount: number;
  income: {source: string; normalizedSource: string; amount: number}[];
  /** Currencies whose flows are left out because they have no rate. */
  unratedCurrencies: string[];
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
  flows: readonly MonthFlow[],
  converter: Converter,
  homeCurrency: string,
): MonthBreakdown => {
  const unratedCurrencies = new Set<string>();
  const homeFlows: MonthFlow[] = [];
  for (const flow of flows) {
    const amount = converter.convert(flow, homeCurrency, flow.date);
    if (amount === null) {
      unratedCurrencies.add(flow.currency);
    } else {
      homeFlows.push({...flow, amount});
    }
  }
  const getFlows = (...types: MonthFlow['type'][]) =>
    homeFlows.filter(flow => types.includes(flow.type));

  return {
    spending: sumByKey(getFlows('spending', 'namedPart')).map(
      ({key, amount}) => ({categoryId: key || null, amount}),
    ),
    unexplainedAmount: roundAmount(
      sumAmounts(getFlows('fall')) - sumAmounts(getFlows('namedPart')),
    ),
    income: sumByKey(getFlows('income')).map(({key, source, amount}) => ({
      source,
      normalizedSource: key,
      amount,
    })),
    unratedCurrencies: [...unratedCurrencies],
  };
};
