import {findEarliestDay, findLatestDay, type Day} from '@domain/calendar/day';
import {sumBy} from '@domain/collections';
import {MAX_DAY} from '@domain/limits';
import {roundAmount, type Money} from '@domain/money/money';
import type {Converter} from '@domain/money/rates';
import type {Database} from '@interfaces/database';
import {queryConverter} from './rates';

type DatedMoney = Money & {date: Day};

/** `convertedMoney` is null without a rate. */
export type ConvertedFlow<Flow> = Flow & {convertedMoney: Money | null};

export interface ConvertedFlows<Flow> {
  flows: ConvertedFlow<Flow>[];
  /** Leaves out the flows that have no rate. */
  total: Money;
}

/** Returns a converter into `currency` that has the rate of each flow's date. */
export const queryFlowConverter = (
  database: Database,
  flows: readonly DatedMoney[],
  currency: string,
): Promise<Converter> => {
  const days = flows.map(({date}) => date);
  return queryConverter(
    database,
    [currency, ...flows.map(flow => flow.currency)],
    findEarliestDay(days) ?? MAX_DAY,
    findLatestDay(days) ?? MAX_DAY,
  );
};

/** Converts with `lensConverter` if given, else at the rate of each flow's date. */
export const queryConvertedFlows = async <Flow extends DatedMoney>(
  database: Database,
  flows: readonly Flow[],
  currency: string,
  lensConverter?: Converter,
): Promise<ConvertedFlows<Flow>> => {
  const {convertMoney} =
    lensConverter ?? (await queryFlowConverter(database, flows, currency));
  const convertedFlows = flows.map(flow => {
    const amount = convertMoney(flow, currency, flow.date);
    return {
      ...flow,
      convertedMoney: amount === null ? null : {amount, currency},
    };
  });
  const totalAmount = sumBy(
    convertedFlows,
    ({convertedMoney}) => convertedMoney?.amount ?? 0,
  );
  return {
    flows: convertedFlows,
    total: {amount: roundAmount(totalAmount), currency},
  };
};
