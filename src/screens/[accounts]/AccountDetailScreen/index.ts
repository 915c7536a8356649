export {AccountDetailScreen} from './AccountDetailScreen';
