export {ProductListScreen} from './ProductListScreen';
