export {OfficialCopyScreen} from './OfficialCopyScreen';
