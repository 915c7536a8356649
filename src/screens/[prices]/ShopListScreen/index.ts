export {ShopListScreen} from './ShopListScreen';
