import {useState} from 'react';
import {Footnote} from '@components/atoms/Footnote';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {queryMergeChoices} from '@db/queries/prices/productSearch';
import type {Product} from '@domain/prices/product';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {ProductLoader} from '../partials/ProductLoader';
import {ProductPicker} from '../partials/ProductPicker';
import {useProductActions} from '../useProductActions';

const text = strings.products.merge;

const MergePage = ({product}: {product: Product}) => {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useLiveQuery(queryMergeChoices, product, searchText);
  const {mergeIntoTarget} = useProductActions();
  const selectTarget = async (target: Product) => {
    // Rows stay tappable during the transition that follows a merge.
    if (navigation.isFocused() && (await mergeIntoTarget(product, target))) {
      navigation.goBack();
    }
  };
  return (
    <Page title={text.title} subtitle={product.name}>
      <ProductPicker
        actionLabel={strings.products.match.merge}
        query={query}
        searchText={searchText}
        onSearch={setSearchText}
        onSelect={selectTarget}>
        <Footnote>
          {text.explanation(
            strings.prices.perUnit[product.unit],
            product.currency,
          )}
        </Footnote>
      </ProductPicker>
    </Page>
  );
};

export const MergeProductScreen = ({
  route,
}: RootScreenProps<'MergeProduct'>) => (
  <ProductLoader productId={route.params.productId}>
    {({product}) => <MergePage product={product} />}
  </ProductLoader>
);
