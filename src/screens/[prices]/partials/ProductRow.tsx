import {ListRow, type ListRowProps} from '@components/molecules/ListRow';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import type {Period} from '@domain/prices/period';
import type {Product} from '@domain/prices/product';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

interface ProductRowProps extends Omit<ListRowProps, 'title'> {
  product: Product;
  /** The period that the product's screen opens with. */
  period?: Period;
}

/** Opens the product, unless `onPress` is given. */
export const ProductRow = ({product, period, ...rowProps}: ProductRowProps) => {
  const navigation = useAppNavigation();
  const category = useAppStore(({categories}) =>
    categories.find(({id}) => id === product.categoryId),
  );
  return (
    <ListRow
      {...getCategoryIcon(category)}
      title={product.name}
      onPress={() =>
        navigation.navigate('ProductDetail', {productId: product.id, period})
      }
      {...rowProps}
    />
  );
};
