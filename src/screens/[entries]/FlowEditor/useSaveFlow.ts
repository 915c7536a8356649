import {recordActivity} from '@actions/recordActivity';
import {strings} from '@constants/languages';
import {queryReceiptExpense} from '@db/queries/receiptExpenses';
import type {FlowEntry} from '@domain/ledger/entry';
import {ValidationError} from '@domain/ValidationError';
import {useRuntime} from '@hooks/useRuntime';
import {useSaveEntry} from '@hooks/useSaveEntry';

/** Extends `useSaveEntry` with the rule that a receipt is logged at most once. */
export const useSaveFlow = (savedMessage: string, originalId?: number) => {
  const runtime = useRuntime();
  const saveEntry = useSaveEntry(savedMessage, originalId);
  return async (entry: FlowEntry) => {
    if (!entry.receiptId) {
      return saveEntry(entry);
    }
    const expense = await queryReceiptExpense(
      runtime.database,
      entry.receiptId,
    );
    if (expense && expense.transactionId !== originalId) {
      throw new ValidationError(strings.receipts.expense.alreadyLogged);
    }
    const feedback = await saveEntry(entry);
    if (!expense) {
      await recordActivity(runtime, 'receiptLogged');
    }
    return feedback;
  };
};
