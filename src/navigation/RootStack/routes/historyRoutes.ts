import {MonthEntriesScreen} from '@screens/[history]/MonthEntriesScreen';
import {TransactionDetailScreen} from '@screens/[history]/TransactionDetailScreen';
import {UnexplainedSpendingScreen} from '@screens/[history]/UnexplainedSpendingScreen';

export const HISTORY_ROUTES = {
  MonthEntries: MonthEntriesScreen,
  TransactionDetail: TransactionDetailScreen,
  UnexplainedSpending: UnexplainedSpendingScreen,
};
