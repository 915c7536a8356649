export {ReceiptPreviewScreen} from './ReceiptPreviewScreen';
