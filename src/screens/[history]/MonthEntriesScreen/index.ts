export {MonthEntriesScreen} from './MonthEntriesScreen';
