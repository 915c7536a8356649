export {ArchiveAccountScreen} from './ArchiveAccountScreen';
