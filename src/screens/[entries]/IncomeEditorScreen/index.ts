export {IncomeEditorScreen} from './IncomeEditorScreen';
