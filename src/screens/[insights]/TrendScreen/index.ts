export {TrendScreen} from './TrendScreen';
