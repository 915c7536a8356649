import {queryConverter} from '@db/queries/rates';
import type {Day} from '@domain/calendar/day';
import {formatAmountInput} from '@domain/money/formatMoney';
import {parseMoney} from '@domain/money/parseAmount';
import {useLiveQuery} from './useLiveQuery';
import {useRuntime} from './useRuntime';

/** Converts a typed amount at the rate of `day`. Returns '' if it cannot. */
export const useConvertedAmountText = (
  amountText: string,
  currency: string,
  targetCurrency: string,
  day: Day,
): string => {
  const {decimalMark} = useRuntime().services;
  const {data: converter} = useLiveQuery(
    queryConverter,
    [currency, targetCurrency],
    day,
    day,
  );
  const parsedAmount = parseMoney(amountText, currency, decimalMark);
  const amount =
    parsedAmount.isValid && currency !== targetCurrency
      ? converter?.convertMoney(
          {amount: parsedAmount.amount, currency},
          targetCurrency,
          day,
        )
      : null;
  return amount
    ? formatAmountInput({amount, currency: targetCurrency}, decimalMark)
    : '';
};
