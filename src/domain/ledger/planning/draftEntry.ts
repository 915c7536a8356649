import {DEBT_PAYMENTS_CATEGORY_ID} from '../category';
import type {Entry} from '../entry';
import {LedgerError} from '../LedgerError';
import type {Line, Transaction} from '../transaction';
import {createTransaction} from './createTransaction';
import {
  getAccountState,
  type AccountState,
  type PlanningState,
} from './planningState';

/**
 * New transactions take even positions in order of creation, which leaves the
 * odd position before each update for entries already in its balance.
 */
const getPosition = (
  entry: Entry,
  transactionId: number,
  {account, statements}: AccountState,
  original: Transaction | undefined,
) => {
  let position = transactionId * 2;
  if (original?.date === entry.date) {
    const ownLine = original.lines.find(line => line.accountId === account.id);
    position = (ownLine ?? original.lines[0]).position;
  }
  if (entry.kind === 'balance' || !entry.isInBalance) {
    return position;
  }
  const lastUpdate = statements.findLast(
    statement =>
      statement.date === entry.date &&
      statement.transactionId !== account.openingId,
  );
  return lastUpdate ? Math.min(position, lastUpdate.position - 1) : position;
};

/** Drafts the account lines. A statement's amount is set during reconciliation. */
export const draftEntry = (
  entry: Entry,
  id: number,
  state: PlanningState,
  original?: Transaction,
): Transaction => {
  const createLine = (accountId: string, amount: number): Line => {
    const accountState = getAccountState(state, accountId);
    return {
      accountId,
      amount,
      currency: accountState.account.currency,
      date: entry.date,
      position: getPosition(entry, id, accountState, original),
      spendingSign: 0,
      statedBalance: null,
    };
  };
  const commonFields = {
    id,
    kind: entry.kind,
    correctsId: original?.id ?? null,
    createdAt: state.now,
    effectiveAt:
      original?.date === entry.date ? original.effectiveAt : state.now,
  };

  if (entry.kind === 'balance') {
    const line = createLine(entry.accountId, 0);
    return createTransaction({
      ...commonFields,
      lines: [{...line, statedBalance: entry.balance}],
    });
  }

  const {account} = getAccountState(state, entry.accountId);
  if (account.loan && entry.kind !== 'transfer') {
    throw new LedgerError({code: 'flowOnLoan', accountName: account.name});
  }
  const isInflow = entry.kind === 'income' || entry.kind === 'refund';
  const isSpending = entry.kind !== 'income' && entry.kind !== 'transfer';
  const primaryLine = {
    ...createLine(entry.accountId, isInflow ? entry.amount : -entry.amount),
    spendingSign: isSpending && !entry.isOneOff ? 1 : 0,
  };
  return createTransaction({
    ...commonFields,
    categoryId:
      entry.kind === 'payment'
        ? DEBT_PAYMENTS_CATEGORY_ID
        : (entry.categoryId ?? null),
    source: entry.source ?? '',
    note: entry.note ?? '',
    isOneOff: entry.isOneOff ?? false,
    receiptId: entry.receiptId ?? null,
    foreignMoney: entry.foreignMoney ?? null,
    lines:
      'targetAccountId' in entry
        ? [primaryLine, createLine(entry.targetAccountId, entry.targetAmount)]
        : [primaryLine],
  });
};
