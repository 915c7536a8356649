export {PathScreen} from './PathScreen';
