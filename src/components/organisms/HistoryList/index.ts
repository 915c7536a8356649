export {HistoryList} from './HistoryList';
