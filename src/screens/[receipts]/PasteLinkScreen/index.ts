export {PasteLinkScreen} from './PasteLinkScreen';
