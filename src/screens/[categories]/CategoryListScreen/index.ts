export {CategoryListScreen} from './CategoryListScreen';
