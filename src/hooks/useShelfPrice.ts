import {strings} from '@constants/languages';
import {formatMoney} from '@domain/money/formatMoney';
import type {Product} from '@domain/prices/product';
import {toMoney} from '@domain/prices/toMoney';
import {useRuntime} from './useRuntime';

/** Formats "€8.49 per kg" in the product's own currency, to compare with a shelf label. */
export const useShelfPrice = () => {
  const {decimalMark} = useRuntime().services;
  const formatShelfPrice = (
    pricePerUnit: number,
    {currency, unit}: Pick<Product, 'currency' | 'unit'>,
  ) =>
    `${formatMoney(toMoney(pricePerUnit, currency), decimalMark)} ${strings.prices.perUnit[unit]}`;
  return {formatShelfPrice, decimalMark};
};
