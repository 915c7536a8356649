export {AccountListScreen} from './AccountListScreen';
