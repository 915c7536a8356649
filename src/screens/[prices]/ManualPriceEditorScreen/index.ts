export {ManualPriceEditorScreen} from './ManualPriceEditorScreen';
