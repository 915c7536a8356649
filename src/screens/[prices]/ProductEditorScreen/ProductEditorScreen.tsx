import type {RootScreenProps} from '@interfaces/routes';
import {ProductLoader} from '../partials/ProductLoader';
import {ProductForm} from './partials/ProductForm';

export const ProductEditorScreen = ({
  route,
}: RootScreenProps<'ProductEditor'>) => (
  <ProductLoader productId={route.params.productId}>
    {({product}) => <ProductForm product={product} />}
  </ProductLoader>
);
