import type {Money} from '@domain/money/money';
import {getWorthInDays} from '@domain/runway/lens';
import {useLens} from '@hooks/useLens';
import {formatDecimalDays} from '@utils/formatDays';

/** Drag is in days under every lens. It is null without a rate or a positive burn. */
export const useFormatDrag = () => {
  const {context, decimalMark} = useLens();
  return (money: Money): string | null => {
    const dayCount = getWorthInDays(money, context);
    return dayCount === null ? null : formatDecimalDays(dayCount, decimalMark);
  };
};
