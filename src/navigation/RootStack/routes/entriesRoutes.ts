import {ExpenseEditorScreen} from '@screens/[entries]/ExpenseEditorScreen';
import {IncomeEditorScreen} from '@screens/[entries]/IncomeEditorScreen';
import {TransferEditorScreen} from '@screens/[entries]/TransferEditorScreen';

export const ENTRIES_ROUTES = {
  ExpenseEditor: ExpenseEditorScreen,
  IncomeEditor: IncomeEditorScreen,
  TransferEditor: TransferEditorScreen,
};
