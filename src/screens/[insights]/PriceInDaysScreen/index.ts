export {PriceInDaysScreen} from './PriceInDaysScreen';
