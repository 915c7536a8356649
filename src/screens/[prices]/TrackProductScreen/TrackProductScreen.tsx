import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {queryTrackingChoices} from '@db/queries/prices/productSearch';
import type {Product} from '@domain/prices/product';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {ProductPicker} from '../partials/ProductPicker';
import {useProductActions} from '../useProductActions';

const text = strings.inflation;

export const TrackProductScreen = ({
  navigation,
}: RootScreenProps<'TrackProduct'>) => {
  const [searchText, setSearchText] = useState('');
  const query = useLiveQuery(queryTrackingChoices, searchText);
  const {setTracked} = useProductActions();
  const selectProduct = async (product: Product) => {
    if (navigation.isFocused() && (await setTracked(product, true))) {
      navigation.goBack();
    }
  };
  return (
    <Page title={text.trackTitle} subtitle={text.trackSubtitle}>
      <ProductPicker
        actionLabel={text.trackTitle}
        query={query}
        searchText={searchText}
        onSearch={setSearchText}
        onSelect={selectProduct}>
        <RowGroup>
          <ListRow
            icon={faPlus}
            tint="green"
            title={text.createProduct}
            subtitle={text.createHint}
            onPress={() => navigation.replace('NewProduct', {name: searchText})}
          />
        </RowGroup>
      </ProductPicker>
    </Page>
  );
};
