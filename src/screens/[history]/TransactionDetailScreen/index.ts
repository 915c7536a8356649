export {TransactionDetailScreen} from './TransactionDetailScreen';
