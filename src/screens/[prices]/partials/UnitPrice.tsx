import {AppText} from '@components/atoms/AppText';
import {Amount} from '@components/molecules/Amount';
import {strings} from '@constants/languages';
import type {Product} from '@domain/prices/product';
import {toMoney} from '@domain/prices/toMoney';
import {convertToLens} from '@domain/runway/lens';
import {useLens} from '@hooks/useLens';
import {useShelfPrice} from '@hooks/useShelfPrice';

interface UnitPriceProps {
  pricePerUnit: number;
  product: Pick<Product, 'currency' | 'unit'>;
}

/** A price through the lens. A converted one keeps the shelf price beneath it. */
export const UnitPrice = ({pricePerUnit, product}: UnitPriceProps) => {
  const {lens, context} = useLens();
  const {formatShelfPrice} = useShelfPrice();
  const money = toMoney(pricePerUnit, product.currency);
  const isConverted =
    convertToLens(money, lens, context.converter).currency !== money.currency;
  return (
    <>
      <Amount money={money} isRate />
      <AppText variant="caption" color="textMuted">
        {isConverted
          ? formatShelfPrice(pricePerUnit, product)
          : strings.prices.perUnit[product.unit]}
      </AppText>
    </>
  );
};
