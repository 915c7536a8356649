export {ReceiptEditorScreen} from './ReceiptEditorScreen';
