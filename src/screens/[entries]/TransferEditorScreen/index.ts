export {TransferEditorScreen} from './TransferEditorScreen';
