export {CategoryEditorScreen} from './CategoryEditorScreen';
