export {NamedPartEditorScreen} from './NamedPartEditorScreen';
