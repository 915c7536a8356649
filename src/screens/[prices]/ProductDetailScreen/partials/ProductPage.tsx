import {Button} from '@components/atoms/Button';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {GroupedList} from '@components/organisms/GroupedList';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import type {Period} from '@domain/prices/period';
import {toMoney} from '@domain/prices/toMoney';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLens} from '@hooks/useLens';
import {formatTotalQuantity} from '@utils/formatPrices';
import {PeriodChips} from '../../partials/PeriodChips';
import {useProductActions} from '../../useProductActions';
import {PriceCard} from './PriceCard';
import {PriceRecordRow} from './PriceRecordRow';
import {ProductSettings} from './ProductSettings';
import {PurchaseHabit} from './PurchaseHabit';
import {ShopPriceRows} from './ShopPriceRows';

const text = strings.productDetail;

interface ProductPageProps {
  detail: ProductDetail;
  period: Period;
  onPeriodChange(period: Period): void;
}

export const ProductPage = ({
  detail,
  period,
  onPeriodChange,
}: ProductPageProps) => {
  const {product, quantity, spent, isTracked} = detail;
  const navigation = useAppNavigation();
  const {formatAmount, decimalMark} = useLens();
  const {setTracked} = useProductActions();
  const inPeriod = text.inPeriod[period];
  const noPurchaseText =
    detail.purchaseDayCount === 0 ? text.neverBought : text.notBought(inPeriod);
  return (
    <Page
      title={product.name}
      subtitle={
        quantity > 0
          ? `${formatTotalQuantity(quantity, product.unit, decimalMark)} · ${formatAmount(toMoney(spent, product.currency))} ${inPeriod}`
          : noPurchaseText
      }>
      <GroupedList
        sections={[{key: 'prices', data: detail.records}]}
        getKey={record => record.receiptId ?? String(record.sourceId)}
        renderRow={record => (
          <PriceRecordRow record={record} product={product} />
        )}
        header={
          <>
            <PeriodChips value={period} onChange={onPeriodChange} />
            <PriceCard detail={detail} />
            <ShopPriceRows detail={detail} />
            <PurchaseHabit detail={detail} />
            <Button
              label={isTracked ? text.untrack : text.track}
              variant={isTracked ? 'secondary' : 'primary'}
              onPress={() => setTracked(product, !isTracked)}
            />
            <ProductSettings detail={detail} />
            <SectionTitle
              title={text.history}
              action={{
                label: text.addPrice,
                onPress: () =>
                  navigation.navigate('ManualPriceEditor', {
                    productId: product.id,
                  }),
              }}
            />
          </>
        }
      />
    </Page>
  );
};
