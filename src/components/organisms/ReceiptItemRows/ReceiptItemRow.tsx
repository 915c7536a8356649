import {AppText} from '@components/atoms/AppText';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {PriceDifference} from '@components/molecules/PriceDifference';
import {strings} from '@constants/languages';
import type {LinePrice} from '@db/queries/prices/linePrices';
import type {PriceMark} from '@domain/prices/priceMark';
import {toMoney} from '@domain/prices/toMoney';
import type {ResolvedItem} from '@domain/receipts/resolvedReceipt';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLens} from '@hooks/useLens';
import {useShelfPrice} from '@hooks/useShelfPrice';
import {formatQuantity, formatWithoutTrailingZeros} from '@utils/formatPrices';

interface ReceiptItemRowProps {
  item: ResolvedItem;
  currency: string;
  price: LinePrice | null;
  opensProduct: boolean;
}

const PriceMarkText = ({mark}: {mark: PriceMark}) =>
  mark.kind === 'changed' ? (
    <PriceDifference change={mark.change} />
  ) : (
    <AppText
      variant="caption"
      color={mark.kind === 'lowest' ? 'positive' : 'textMuted'}>
      {strings.prices.marks[mark.kind]}
    </AppText>
  );

export const ReceiptItemRow = ({
  item,
  currency,
  price,
  opensProduct,
}: ReceiptItemRowProps) => {
  const navigation = useAppNavigation();
  const {formatShelfPrice, decimalMark} = useShelfPrice();
  const {formatAmount} = useLens();
  const productId = opensProduct ? price?.productId : null;
  const quantityText =
    item.unit === 'pcs'
      ? [
          formatWithoutTrailingZeros(item.quantity, 3, decimalMark),
          formatAmount(toMoney(item.unitPrice, currency)),
        ].join(' × ')
      : formatQuantity(item.quantity, item.unit, decimalMark);
  return (
    <ListRow
      title={item.name}
      subtitle={
        price && price.unit !== 'pcs'
          ? `${quantityText} · ${formatShelfPrice(price.pricePerUnit, {currency, unit: price.unit})}`
          : quantityText
      }
      trailing={
        <>
          <Amount money={toMoney(item.lineTotal, currency)} />
          {price && <PriceMarkText mark={price.mark} />}
        </>
      }
      onPress={
        productId
          ? () => navigation.push('ProductDetail', {productId})
          : undefined
      }
    />
  );
};
