export {MergeProductScreen} from './MergeProductScreen';
