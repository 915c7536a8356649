import {strings} from '@constants/languages';
import {formatMoney} from '@domain/money/formatMoney';
import type {Product} from '@domain/prices/product';
import {toMoney} from '@domain/prices/toMoney';
import {useLens} from './useLens';

/** Formats "€8.49 per kg", or "$9.20 per kg (€8.49)" in another currency's lens. */
export const useShelfPrice = () => {
  const {formatAmount, decimalMark} = useLens();
  const formatShelfPrice = (
    pricePerUnit: number,
    {currency, unit}: Pick<Product, 'currency' | 'unit'>,
  ) => {
    const money = toMoney(pricePerUnit, currency);
    const lensText = formatAmount(money);
    const shelfText = formatMoney(money, decimalMark);
    const priceText = `${lensText} ${strings.prices.perUnit[unit]}`;
    return lensText === shelfText ? priceText : `${priceText} (${shelfText})`;
  };
  return {formatShelfPrice, decimalMark};
};
