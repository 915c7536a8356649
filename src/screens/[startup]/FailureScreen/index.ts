export {FailureScreen} from './FailureScreen';
