export {RunwayDetailScreen} from './RunwayDetailScreen';
