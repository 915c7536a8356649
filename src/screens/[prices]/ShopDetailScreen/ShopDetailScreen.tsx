import {useMemo, useState} from 'react';
import {Footnote} from '@components/atoms/Footnote';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {Notice} from '@components/molecules/Notice';
import {PriceDifference} from '@components/molecules/PriceDifference';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {GroupedList} from '@components/organisms/GroupedList';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {queryShopProducts} from '@db/queries/prices/shopProducts';
import {groupBy} from '@domain/collections';
import {
  getPriceLevel,
  PRICE_LEVELS,
  type PriceLevel,
} from '@domain/prices/priceMark';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {ProductRow} from '../partials/ProductRow';
import {UnitPrice} from '../partials/UnitPrice';

const text = strings.shops;

export const ShopDetailScreen = ({route}: RootScreenProps<'ShopDetail'>) => {
  const {shopId, shopName} = route.params;
  const today = useAppStore(state => state.today);
  const query = useLiveQuery(queryShopProducts, shopId, today);
  const [chosenLevel, setChosenLevel] = useState<PriceLevel>();
  const productsByLevel = useMemo(
    () =>
      groupBy(query.data ?? [], ({difference}) => getPriceLevel(difference)),
    [query.data],
  );
  const level =
    chosenLevel ??
    PRICE_LEVELS.find(value => productsByLevel.has(value)) ??
    'cheaper';
  const products = productsByLevel.get(level) ?? [];
  const options = PRICE_LEVELS.map(value => ({
    value,
    label: `${text.filters[value]} · ${productsByLevel.get(value)?.length ?? 0}`,
  }));
  return (
    <Page title={shopName} subtitle={text.detailSubtitle}>
      <GroupedList
        sections={[{key: level, data: products}]}
        getKey={({product}) => String(product.id)}
        header={
          <QueryBoundary query={query}>
            {() => (
              <>
                <ChipGroup
                  label={text.filter}
                  options={options}
                  value={level}
                  onChange={setChosenLevel}
                />
                {products.length > 0 ? (
                  <Footnote>{text.detailHint}</Footnote>
                ) : (
                  <Notice message={text.noItems[level]} />
                )}
              </>
            )}
          </QueryBoundary>
        }
        renderRow={({product, medianPrice, difference}) => (
          <ProductRow
            testID="shop-product"
            product={product}
            period="year"
            subtitle={<PriceDifference change={difference} />}
            trailing={
              <UnitPrice pricePerUnit={medianPrice} product={product} />
            }
          />
        )}
      />
    </Page>
  );
};
