export {NewProductScreen} from './NewProductScreen';
