import {ProductDetailScreen} from '@screens/[prices]/ProductDetailScreen';

export const PRICES_ROUTES = {
  ProductDetail: ProductDetailScreen,
};
