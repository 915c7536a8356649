import {strings} from '@constants/languages';
import {queryNextUpdateDay} from '@db/queries/receiptExpenses';
import {queryReceipt} from '@db/queries/receipts';
import {toDay} from '@domain/calendar/day';
import {getAccount} from '@domain/ledger/account';
import type {FlowEntry} from '@domain/ledger/entry';
import {getReceiptMoney} from '@domain/receipts/receipt';
import {getExpenseDay} from '@domain/receipts/receiptExpense';
import {ValidationError} from '@domain/ValidationError';
import {commitWriteWithResult} from '../commitWrite';
import {prepareLedgerWrite} from '../ledger';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';

export interface ReceiptPayment {
  accountId: string;
  categoryId: string | null;
  /** Positive. Required when the account's currency is not the receipt's. */
  accountAmount?: number;
  /** Dates the expense today, instead of before the next balance update. */
  isTakenNow?: boolean;
}

const messages = strings.receipts.expense;

const createExpenseEntry = async (
  {database, services, store}: Runtime,
  receiptId: string,
  {accountId, categoryId, accountAmount, isTakenNow}: ReceiptPayment,
): Promise<FlowEntry> => {
  const receipt = await queryReceipt(database, receiptId);
  const money = receipt && getReceiptMoney(receipt);
  if (!receipt || !money?.amount) {
    throw new ValidationError(messages.noTotal);
  }
  const account = getAccount(store.getState().accounts, accountId);
  const paidMoney = {...money, amount: Math.abs(money.amount)};
  const isForeign = account.currency !== money.currency;
  const amount = isForeign ? accountAmount : paidMoney.amount;
  if (!amount) {
    throw new ValidationError(strings.validation.notPositive);
  }
  const today = toDay(services.getNow());
  const date = getExpenseDay(isTakenNow ? today : receipt.date, account, today);
  const updateDay = await queryNextUpdateDay(database, account, receipt);
  return {
    kind: money.amount < 0 ? 'refund' : 'expense',
    accountId,
    amount,
    date,
    isInBalance: !isTakenNow && updateDay === date,
    categoryId,
    source: receipt.shopName ?? '',
    receiptId,
    foreignMoney: isForeign ? paidMoney : null,
  };
};

/** Logs the total as an expense, or as a refund if negative. Returns the transaction ids. */
export const logReceiptTotal = async (
  runtime: Runtime,
  receiptId: string,
  payment: ReceiptPayment,
): Promise<number[]> => {
  const transactionIds = await commitWriteWithResult(runtime, async () => {
    const entry = await createExpenseEntry(runtime, receiptId, payment);
    return prepareLedgerWrite(runtime, [{entry}]);
  });
  await recordActivity(runtime, 'receiptLogged');
  return transactionIds;
};
