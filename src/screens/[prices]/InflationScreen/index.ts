export {InflationScreen} from './InflationScreen';
