export {AccountEditorScreen} from './AccountEditorScreen';
