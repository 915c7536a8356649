import {reverseEntries} from '@actions/ledger';
import {
  logReceiptTotal,
  type ReceiptPayment,
} from '@actions/receipts/logReceiptTotal';
import {strings} from '@constants/languages';
import {queryNextUpdateDay} from '@db/queries/receiptExpenses';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import type {Receipt} from '@domain/receipts/receipt';
import {useAction} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import {formatDay} from '@utils/formatDate';

const text = strings.receipts.expense;

/** Holds the choices for logging a receipt's total from `account`. */
export const useLogTotal = (
  receipt: Receipt,
  money: Money,
  account: Account,
  categoryId: string | null,
) => {
  const runtime = useRuntime();
  const today = useAppStore(state => state.today);
  const {runAction, isRunning} = useAction();
  const {formatAmount} = useLens();
  const {data: updateDay} = useLiveQuery(queryNextUpdateDay, account, receipt);
  const updateDayText = updateDay && formatDay(updateDay, today);

  const logTotal = (
    options: Pick<ReceiptPayment, 'accountAmount' | 'isTakenNow'>,
  ) =>
    runAction(async () => {
      const transactionIds = await logReceiptTotal(runtime, receipt.id, {
        ...options,
        accountId: account.id,
        categoryId,
      });
      return {
        message: money.amount < 0 ? text.refundLogged : text.logged,
        detail:
          updateDayText && !options.isTakenNow
            ? text.explained(formatAmount(money), updateDayText)
            : undefined,
        undo: () => reverseEntries(runtime, transactionIds),
      };
    });

  return {updateDayText, isLogging: isRunning, logTotal};
};
