export {DebtListScreen} from './DebtListScreen';
