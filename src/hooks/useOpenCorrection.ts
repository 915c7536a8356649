import {useCallback} from 'react';
import type {HistoryLine} from '@domain/history/historyLine';
import {useAppNavigation} from './useAppNavigation';

const EDITOR_ROUTES = {
  income: 'IncomeEditor',
  expense: 'ExpenseEditor',
  refund: 'ExpenseEditor',
  transfer: 'TransferEditor',
  balance: 'UpdateBalance',
} as const;

/** Returns a function that opens the editor which corrects a line's transaction. */
export const useOpenCorrection = () => {
  const navigation = useAppNavigation();
  return useCallback(
    (line: HistoryLine) => {
      const {kind, accountId, transactionId: correctsId} = line;
      if (kind === 'payment') {
        const loanId = line.amount < 0 ? line.otherAccountId! : accountId;
        navigation.navigate('PaymentEditor', {loanId, correctsId});
      } else if (kind !== 'adjustment' && kind !== 'reversal') {
        navigation.navigate(EDITOR_ROUTES[kind], {correctsId});
      }
    },
    [navigation],
  );
};
