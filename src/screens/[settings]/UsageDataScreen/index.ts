export {UsageDataScreen} from './UsageDataScreen';
