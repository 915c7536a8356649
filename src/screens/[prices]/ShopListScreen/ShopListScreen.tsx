import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {Fragment} from 'react';
import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {LockedState} from '@components/organisms/LockedState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {
  queryPricedShops,
  queryShopComparison,
} from '@db/queries/prices/shopComparison';
import {groupBy} from '@domain/collections';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRecordActivity} from '@hooks/useRecordActivity';
import {getReceiptsRoute} from '@utils/menuRoutes';
import {BasketCosts} from './partials/BasketCosts';
import {CheapestShopCard} from './partials/CheapestShopCard';
import {ShopRanking} from './partials/ShopRanking';
import {ShopRows} from './partials/ShopRows';

const text = strings.shops;

export const ShopListScreen = () => {
  const navigation = useAppNavigation();
  const today = useAppStore(state => state.today);
  const pricedShops = useLiveQuery(queryPricedShops, today).data ?? [];
  const comparison = useLiveQuery(queryShopComparison, today);
  const isLoading = comparison.data === undefined && !comparison.error;
  const hasIndex = comparison.data?.some(shop => shop.index !== null) ?? false;
  useRecordActivity('shopsCompared', hasIndex);

  if (isLoading && pricedShops.length > 1) {
    return (
      <PageScroll>
        <ShopRows
          shops={pricedShops}
          renderRow={({id, name}) => (
            <ListRow
              key={id}
              icon={faStore}
              tint="grey"
              title={name}
              subtitle={text.comparing}
            />
          )}
        />
      </PageScroll>
    );
  }
  const markets = [...groupBy(comparison.data ?? [], shop => shop.currency)];
  return (
    <PageScroll>
      <QueryBoundary query={comparison}>
        {shops =>
          !hasIndex && (
            <LockedState step="shops">
              {shops.length > 1 && (
                <Button
                  variant="text"
                  label={text.mergeHint}
                  onPress={() =>
                    navigation.popTo('Menu', getReceiptsRoute('Products'))
                  }
                />
              )}
            </LockedState>
          )
        }
      </QueryBoundary>
      {markets.map(([currency, shops], index) => {
        const addCurrency = (title: string) =>
          markets.length > 1 ? text.inCurrency(title, currency) : title;
        return (
          <Fragment key={currency}>
            {index === 0 && <CheapestShopCard shops={shops} />}
            {hasIndex && (
              <ShopRanking title={addCurrency(text.index)} shops={shops} />
            )}
            <BasketCosts title={addCurrency(text.basket)} shops={shops} />
          </Fragment>
        );
      })}
    </PageScroll>
  );
};
