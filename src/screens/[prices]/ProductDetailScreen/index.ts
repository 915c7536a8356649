export {ProductDetailScreen} from './ProductDetailScreen';
