export {ScannerScreen} from './ScannerScreen';
