import {MonthEntriesScreen} from '@screens/[history]/MonthEntriesScreen';
import {NamedPartEditorScreen} from '@screens/[history]/NamedPartEditorScreen';
import {TransactionDetailScreen} from '@screens/[history]/TransactionDetailScreen';
import {UnexplainedSpendingScreen} from '@screens/[history]/UnexplainedSpendingScreen';

export const HISTORY_ROUTES = {
  MonthEntries: MonthEntriesScreen,
  NamedPartEditor: NamedPartEditorScreen,
  TransactionDetail: TransactionDetailScreen,
  UnexplainedSpending: UnexplainedSpendingScreen,
};
