import {strings} from '@constants/languages';
import type {Money} from '@domain/money/money';
import {useAppStore} from './useAppStore';
import {useLens} from './useLens';

/** The names and formatters that describe a ledger line. */
export const useLineContext = () => {
  const {lens, formatAmount, formatWorth} = useLens();
  const names = useAppStore(({accounts, categories}) => ({
    accounts,
    categories,
  }));
  // A money lens would convert both amounts of one entry into two differing figures.
  const formatForeignAmount = (money: Money) =>
    lens === 'days'
      ? formatAmount(money)
      : strings.history.inCurrency(money.currency);
  return {...names, formatAmount, formatWorth, formatForeignAmount};
};
