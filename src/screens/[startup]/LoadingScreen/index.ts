export {LoadingScreen} from './LoadingScreen';
