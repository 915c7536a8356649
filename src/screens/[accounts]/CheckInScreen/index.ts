export {CheckInScreen} from './CheckInScreen';
