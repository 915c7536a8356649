import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/molecules/Amount';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {SearchBox} from '@components/molecules/SearchBox';
import {GroupedList} from '@components/organisms/GroupedList';
import {LockedState} from '@components/organisms/LockedState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {toMoney} from '@domain/prices/toMoney';
import {useShelfPrice} from '@hooks/useShelfPrice';
import {formatTotalQuantity} from '@utils/formatPrices';
import {PeriodChips} from '../partials/PeriodChips';
import {ProductRow} from '../partials/ProductRow';
import {DueSoon} from './partials/DueSoon';
import {MatchCard} from './partials/MatchCard';
import {SortHeader} from './partials/SortHeader';
import {TotalsCard} from './partials/TotalsCard';
import {useProductList} from './useProductList';

const text = strings.products;

export const ProductListScreen = () => {
  const {query, filter, changeFilter, loadNextPage} = useProductList();
  const {formatShelfPrice, decimalMark} = useShelfPrice();
  const isSearching = filter.searchText.trim() !== '';
  // The suggestions mount after the list has loaded, so that their queries do
  // not delay it.
  const showsSuggestions = query.data !== undefined && !isSearching;

  if (query.data?.hasAnyPurchase === false) {
    return (
      <PageScroll>
        <LockedState step="products" />
      </PageScroll>
    );
  }
  const renderEmptyState = () => (
    <EmptyState
      icon={faMagnifyingGlass}
      tint="violet"
      title={isSearching ? text.noMatchTitle : text.emptyPeriodTitle}
      message={isSearching ? text.noMatch : text.emptyPeriod}
      action={
        filter.period === 'all'
          ? undefined
          : {
              label: text.showAllTime,
              onPress: () => changeFilter({period: 'all'}),
            }
      }
    />
  );
  const products = query.data?.products ?? [];
  return (
    <GroupedList
      sections={[{key: 'products', data: products}]}
      getKey={product => String(product.id)}
      onEndReached={loadNextPage}
      header={
        <>
          <View>
            <SearchBox
              label={text.search}
              value={filter.searchText}
              onChange={searchText => changeFilter({searchText})}
            />
            <View style={styles.periods}>
              <PeriodChips
                value={filter.period}
                onChange={period => changeFilter({period})}
              />
            </View>
          </View>
          <QueryBoundary query={query}>
            {({totals}) =>
              totals.length > 0 ? (
                <TotalsCard
                  totals={totals}
                  period={filter.period}
                  isCompact={isSearching}
                />
              ) : (
                renderEmptyState()
              )
            }
          </QueryBoundary>
          {showsSuggestions && <MatchCard />}
          {showsSuggestions && <DueSoon />}
          {!isSearching && products.length > 0 && (
            <SortHeader
              value={filter.sort}
              onChange={sort => changeFilter({sort})}
            />
          )}
        </>
      }
      renderRow={product => (
        <ProductRow
          product={product}
          period={filter.period}
          subtitle={`${formatTotalQuantity(product.quantity, product.unit, decimalMark)} · ${formatShelfPrice(product.spent / product.quantity, product)}`}
          trailing={<Amount money={toMoney(product.spent, product.currency)} />}
          testID="product-row"
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  periods: {marginTop: SPACING.sm, marginBottom: -SPACING.xs},
});
