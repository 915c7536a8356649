import type {RootScreenProps} from '@interfaces/routes';
import {ProductLoader} from '../partials/ProductLoader';
import {ManualPriceForm} from './partials/ManualPriceForm';

export const ManualPriceEditorScreen = ({
  route,
}: RootScreenProps<'ManualPriceEditor'>) => (
  <ProductLoader productId={route.params.productId}>
    {detail => <ManualPriceForm detail={detail} />}
  </ProductLoader>
);
