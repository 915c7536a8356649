import {useState} from 'react';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {queryDueProducts} from '@db/queries/prices/productSuggestions';
import {countDaysBetween, type Day} from '@domain/calendar/day';
import {isCheapest, type ShopPrice} from '@domain/prices/shopPrices';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {ProductRow} from '../../partials/ProductRow';
import {UnitPrice} from '../../partials/UnitPrice';

const text = strings.products.due;
const COLLAPSED_ROW_COUNT = 3;
const EXPANDED_ROW_COUNT = 25;

const describeDueDay = (day: Day, today: Day) => {
  const dayCount = countDaysBetween(today, day);
  if (dayCount <= 0) {
    return text.overdue;
  }
  return dayCount === 1 ? text.tomorrow : text.inDays(dayCount);
};

const describeShop = (shop: ShopPrice) =>
  isCheapest(shop) ? text.cheapestAt(shop.shopName) : shop.shopName;

export const DueSoon = () => {
  const today = useAppStore(state => state.today);
  const [isExpanded, setIsExpanded] = useState(false);
  const dueProducts = useLiveQuery(
    queryDueProducts,
    today,
    isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT,
  ).data;
  if (!dueProducts || dueProducts.offers.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded ? text.showFewer : strings.prices.showMore,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionTitle
        title={text.title}
        action={isExpanded || dueProducts.hasMore ? toggleAction : undefined}
      />
      <RowGroup>
        {dueProducts.offers.map(({product, cheapestShop}) => (
          <ProductRow
            key={product.id}
            testID="due-row"
            product={product}
            subtitle={[
              describeDueDay(product.nextPurchaseDay ?? today, today),
              ...(cheapestShop ? [describeShop(cheapestShop)] : []),
            ].join('\n')}
            trailing={
              cheapestShop && (
                <UnitPrice
                  pricePerUnit={cheapestShop.latestPrice}
                  product={product}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
};
