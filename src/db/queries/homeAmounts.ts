import {findEarliestDay, findLatestDay, type Day} from '@domain/calendar/day';
import {sumBy} from '@domain/collections';
import {MAX_DAY} from '@domain/limits';
import {roundAmount, type Money} from '@domain/money/money';
import type {Database} from '@interfaces/database';
import {queryConverter} from './rates';

/** `homeMoney` is at the rate of the flow's date, or null without a rate. */
export type ConvertedFlow<Flow> = Flow & {homeMoney: Money | null};

export interface ConvertedFlows<Flow> {
  flows: ConvertedFlow<Flow>[];
  /** Leaves out the flows that have no rate. */
  total: Money;
}

export const queryHomeAmounts = async <Flow extends Money & {date: Day}>(
  database: Database,
  flows: readonly Flow[],
  homeCurrency: string,
): Promise<ConvertedFlows<Flow>> => {
  const days = flows.map(({date}) => date);
  const {convert} = await queryConverter(
    database,
    [homeCurrency, ...flows.map(({currency}) => currency)],
    findEarliestDay(days) ?? MAX_DAY,
    findLatestDay(days) ?? MAX_DAY,
  );
  const convertedFlows = flows.map(flow => {
    const amount = convert(flow, homeCurrency, flow.date);
    return {
      ...flow,
      homeMoney: amount === null ? null : {amount, currency: homeCurrency},
    };
  });
  const totalAmount = sumBy(
    convertedFlows,
    ({homeMoney}) => homeMoney?.amount ?? 0,
  );
  return {
    flows: convertedFlows,
    total: {amount: roundAmount(totalAmount), currency: homeCurrency},
  };
};
