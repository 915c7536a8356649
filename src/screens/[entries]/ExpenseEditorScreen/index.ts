export {ExpenseEditorScreen} from './ExpenseEditorScreen';
