export {ExportScreen} from './ExportScreen';
