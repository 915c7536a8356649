export {ShopDetailScreen} from './ShopDetailScreen';
