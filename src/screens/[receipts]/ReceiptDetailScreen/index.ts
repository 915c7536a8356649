export {ReceiptDetailScreen} from './ReceiptDetailScreen';
