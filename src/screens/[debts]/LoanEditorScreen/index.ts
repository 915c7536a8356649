export {LoanEditorScreen} from './LoanEditorScreen';
