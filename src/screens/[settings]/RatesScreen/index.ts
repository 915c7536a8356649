export {RatesScreen} from './RatesScreen';
