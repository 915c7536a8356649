export {WarrantyEditorScreen} from './WarrantyEditorScreen';
