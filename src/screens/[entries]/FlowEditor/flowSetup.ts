import {toFlowFormValues, type FlowFormValues} from '@actions/forms/flowForm';
import type {FormContext} from '@actions/forms/formSchema';
import {queryRecentFlows, type RecentFlows} from '@db/queries/recentFlows';
import {queryTransaction} from '@db/queries/transactions';
import type {Account} from '@domain/ledger/account';
import type {CategoryType} from '@domain/ledger/category';
import {getDefaultFlowAccount} from '@domain/ledger/flowAccounts';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import {getReceiptMoney, type Receipt} from '@domain/receipts/receipt';
import {getExpenseDay} from '@domain/receipts/receiptExpense';
import type {Database} from '@interfaces/database';

export interface FlowEditorParams {
  type: CategoryType;
  accountId?: string;
  correctsId?: number;
}

/** What the form needs before it mounts. */
export interface FlowSetup extends FlowEditorParams {
  recentFlows: RecentFlows;
  original?: Transaction;
}

export const queryFlowSetup = async (
  database: Database,
  params: FlowEditorParams,
): Promise<FlowSetup> => {
  const {type, correctsId} = params;
  const [recentFlows, original] = await Promise.all([
    queryRecentFlows(database, type),
    correctsId ? queryTransaction(database, correctsId) : undefined,
  ]);
  return {...params, recentFlows, original};
};

export const getReceiptValues = (
  receipt: Pick<Receipt, 'id' | 'shopName' | 'date' | 'total' | 'currency'>,
  account: Account,
  {decimalMark, today}: FormContext,
): Partial<FlowFormValues> => {
  const total = getReceiptMoney(receipt);
  return {
    receiptId: receipt.id,
    source: receipt.shopName ?? '',
    date: getExpenseDay(receipt.date, account, today),
    ...(total && {
      kind: total.amount < 0 ? 'refund' : 'expense',
      amount: formatAmountInput(
        {...total, amount: Math.abs(total.amount)},
        decimalMark,
      ),
      currency: total.currency,
    }),
  };
};

export const getInitialValues = (
  {type, accountId, recentFlows, original}: FlowSetup,
  context: FormContext,
): FlowFormValues => {
  if (original) {
    return toFlowFormValues(original, context.decimalMark);
  }
  const account = getDefaultFlowAccount(context.accounts, [
    accountId,
    ...recentFlows.accountIds,
  ]);
  return {
    kind: type,
    accountId: account.id,
    amount: '',
    currency: account.currency,
    accountAmount: '',
    date: context.today,
    source: '',
    categoryId: null,
    note: '',
    isOneOff: false,
    isInBalance: false,
    receiptId: null,
  };
};
