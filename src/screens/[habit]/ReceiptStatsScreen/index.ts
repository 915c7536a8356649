export {ReceiptStatsScreen} from './ReceiptStatsScreen';
