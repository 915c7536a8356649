export {UpdateBalanceScreen} from './UpdateBalanceScreen';
