import type {PropsWithChildren} from 'react';
import {AppText} from '@components/atoms/AppText';
import {Footnote} from '@components/atoms/Footnote';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {SearchBox} from '@components/molecules/SearchBox';
import {GroupedList} from '@components/organisms/GroupedList';
import {strings} from '@constants/languages';
import type {PricedProduct} from '@db/queries/prices/products';
import {MAX_CHOICE_COUNT} from '@db/queries/prices/productSearch';
import type {LiveQuery} from '@hooks/useLiveQuery';
import {useShelfPrice} from '@hooks/useShelfPrice';
import {ProductRow} from './ProductRow';

const text = strings.products;

interface ProductPickerProps extends PropsWithChildren {
  query: LiveQuery<PricedProduct[]>;
  searchText: string;
  /** Ends each row, and says what a tap does. */
  actionLabel: string;
  onSearch(text: string): void;
  onSelect(product: PricedProduct): void;
}

/** A page body that searches products. `children` go between the search box and the list. */
export const ProductPicker = ({
  query,
  searchText,
  actionLabel,
  onSearch,
  onSelect,
  children,
}: ProductPickerProps) => {
  const {formatShelfPrice} = useShelfPrice();
  const products = query.data ?? [];
  return (
    <GroupedList
      sections={[{key: 'products', data: products}]}
      getKey={product => String(product.id)}
      header={
        <>
          <SearchBox
            label={text.search}
            value={searchText}
            onChange={onSearch}
          />
          {children}
          <QueryBoundary query={query}>
            {({length}) =>
              length === 0 &&
              searchText !== '' && (
                <Footnote>{`${text.noMatchTitle}. ${text.noMatch}`}</Footnote>
              )
            }
          </QueryBoundary>
        </>
      }
      footer={
        products.length === MAX_CHOICE_COUNT && (
          <Footnote>{text.searchForMore}</Footnote>
        )
      }
      renderRow={product => (
        <ProductRow
          product={product}
          subtitle={
            product.latestPrice === null
              ? strings.inflation.noPrice
              : formatShelfPrice(product.latestPrice, product)
          }
          trailing={
            <AppText variant="strong" color="link">
              {actionLabel}
            </AppText>
          }
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
};
