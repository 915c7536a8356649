export {ProductEditorScreen} from './ProductEditorScreen';
