export {ReceiptListScreen} from './ReceiptListScreen';
