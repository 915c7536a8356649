export {TrackProductScreen} from './TrackProductScreen';
