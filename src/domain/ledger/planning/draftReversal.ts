import type {Entry, LedgerChange} from '../entry';
import {LedgerError} from '../LedgerError';
import type {Line, Transaction} from '../transaction';
import {createTransaction} from './createTransaction';
import {
  getAccountState,
  type AccountState,
  type PlanningState,
} from './planningState';

type Original = NonNullable<LedgerChange['original']>;

const assertReversible = (
  original: Original,
  {account, firstEntryDay}: AccountState,
  replacement: Entry | undefined,
) => {
  if (original.kind === 'reversal' || original.kind === 'adjustment') {
    throw new LedgerError({code: 'notReversible'});
  }
  if (original.reversedById !== null) {
    throw new LedgerError({code: 'alreadyReversed'});
  }
  if (original.id !== account.openingId) {
    return;
  }
  if (replacement?.kind !== 'balance' || replacement.accountId !== account.id) {
    throw new LedgerError({code: 'openingNotReversible'});
  }
  const isMovedLater = replacement.date > original.date;
  if (isMovedLater && firstEntryDay && replacement.date >= firstEntryDay) {
    throw new LedgerError({code: 'openingAfterEntries', firstEntryDay});
  }
};

const negateLine = (line: Line): Line => ({
  ...line,
  amount: 0 - line.amount,
  spendingSign: 0 - line.spendingSign,
  statedBalance: null,
});

export const draftReversal = (
  original: Original,
  id: number,
  state: PlanningState,
  replacement?: Entry,
): Transaction => {
  const [primaryLine, ...otherLines] = original.lines;
  const accountState = getAccountState(state, primaryLine.accountId!);
  assertReversible(original, accountState, replacement);

  // Withdrawing a statement also cancels the adjustments that it has received.
  const statement = accountState.statements.find(
    ({transactionId}) => transactionId === original.id,
  );
  const amount = statement?.difference ?? primaryLine.amount;
  return createTransaction({
    id,
    kind: 'reversal',
    categoryId: original.categoryId,
    source: original.source,
    note: original.note,
    reversesId: original.id,
    createdAt: state.now,
    lines: [
      negateLine({...primaryLine, amount}),
      ...otherLines.filter(line => line.accountId !== null).map(negateLine),
    ],
  });
};
