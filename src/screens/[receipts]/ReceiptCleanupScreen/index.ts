export {ReceiptCleanupScreen} from './ReceiptCleanupScreen';
