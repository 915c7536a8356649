import {useMemo} from 'react';
import {formatMoney} from '@domain/money/formatMoney';
import type {Money} from '@domain/money/money';
import {getRunwayAmount, getRunwayDays} from '@domain/runway/countdown';
import {
  convertToLens,
  getActiveLens,
  getWorthInDays,
} from '@domain/runway/lens';
import {formatDuration, formatRunwayDays} from '@utils/formatDays';
import {useAppStore} from './useAppStore';
import {useRuntime} from './useRuntime';

/** Formats figures in the active lens. Prefer the `Amount` component outside sentences. */
export const useLens = () => {
  const {decimalMark} = useRuntime().services;
  const context = useAppStore(({settings, converter, runway}) => ({
    settings,
    converter,
    runway,
  }));

  return useMemo(() => {
    const {converter, runway, settings} = context;
    const lens = getActiveLens(context);
    const toHomeMoney = (amount: number): Money => ({
      amount,
      currency: settings.homeCurrency,
    });
    const formatAmount = (money: Money, isSigned = false) =>
      formatMoney(convertToLens(money, lens, converter), decimalMark, isSigned);

    /** "2.0 days" in the Days lens; null in others, or without a positive burn. */
    const formatWorth = (money: Money) => {
      const dayCount = lens === 'days' ? getWorthInDays(money, context) : null;
      return dayCount ? formatDuration(dayCount, decimalMark) : null;
    };

    /** The runway's leading figure: days, or the money left. */
    const formatRunway = (now: number) =>
      lens === 'days'
        ? formatRunwayDays(getRunwayDays(runway, now), decimalMark)
        : formatAmount(toHomeMoney(getRunwayAmount(runway, now)));

    return {
      lens,
      context,
      decimalMark,
      toHomeMoney,
      formatAmount,
      formatWorth,
      formatRunway,
    };
  }, [context, decimalMark]);
};
