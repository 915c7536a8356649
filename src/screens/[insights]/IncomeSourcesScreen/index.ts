export {IncomeSourcesScreen} from './IncomeSourcesScreen';
