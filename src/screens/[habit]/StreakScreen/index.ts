export {StreakScreen} from './StreakScreen';
