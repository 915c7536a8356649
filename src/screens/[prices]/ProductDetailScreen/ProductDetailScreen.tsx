import {useState} from 'react';
import type {RootScreenProps} from '@interfaces/routes';
import {ProductLoader} from '../partials/ProductLoader';
import {ProductPage} from './partials/ProductPage';

export const ProductDetailScreen = ({
  route,
}: RootScreenProps<'ProductDetail'>) => {
  const [period, setPeriod] = useState(route.params.period ?? 'all');
  return (
    <ProductLoader productId={route.params.productId} period={period}>
      {detail => (
        <ProductPage
          detail={detail}
          period={period}
          onPeriodChange={setPeriod}
        />
      )}
    </ProductLoader>
  );
};
