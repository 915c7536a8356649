export {SpendingScreen} from './SpendingScreen';
