import type {ReactNode} from 'react';
import {AppText} from '@components/atoms/AppText';
import {Amount} from '@components/molecules/Amount';
import {strings} from '@constants/languages';
import {formatMoney} from '@domain/money/formatMoney';
import type {Product} from '@domain/prices/product';
import {toMoney} from '@domain/prices/toMoney';
import {useLens} from '@hooks/useLens';

interface UnitPriceProps {
  pricePerUnit: number;
  product: Pick<Product, 'currency' | 'unit'>;
  /** Replaces the unit beneath the price. */
  caption?: ReactNode;
}

/** A price through the lens. A converted one keeps the shelf price beneath it. */
export const UnitPrice = ({pricePerUnit, product, caption}: UnitPriceProps) => {
  const {formatAmount, decimalMark} = useLens();
  const money = toMoney(pricePerUnit, product.currency);
  const shelfText = formatMoney(money, decimalMark);
  const isConverted = formatAmount(money) !== shelfText;
  const perUnit = strings.prices.perUnit[product.unit];
  return (
    <>
      <Amount money={money} isRate />
      {(isConverted || !caption) && (
        <AppText variant="caption" color="textMuted">
          {isConverted ? `${shelfText} ${perUnit}` : perUnit}
        </AppText>
      )}
      {caption}
    </>
  );
};
