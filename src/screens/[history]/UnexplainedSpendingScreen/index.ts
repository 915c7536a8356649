export {UnexplainedSpendingScreen} from './UnexplainedSpendingScreen';
