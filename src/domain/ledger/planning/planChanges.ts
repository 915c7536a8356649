import type {Day} from '../../calendar/day';
import type {LedgerChange} from '../entry';
import {
  createWorldLines,
  type Statement,
  type Transaction,
} from '../transaction';
import {draftEntry} from './draftEntry';
import {draftReversal} from './draftReversal';
import type {PlanningState} from './planningState';
import {reconcileAccount} from './reconcileAccount';
import {validateAccount} from './validateAccount';

export interface LedgerPlan {
  /** The balanced transactions to append, including adjustments. */
  transactions: Transaction[];
  /** By account id: the statements dated `fromDay` or later, after the plan. */
  accountResults: Map<string, {fromDay: Day; statements: Statement[]}>;
}

/** Plans `changes` as one atomic unit. Throws a `LedgerError` if a rule forbids it. */
export const planChanges = (
  changes: readonly LedgerChange[],
  state: PlanningState,
): LedgerPlan => {
  const drafts: Transaction[] = [];
  const getNextId = () => state.nextTransactionId + drafts.length;
  for (const {original, entry} of changes) {
    if (original) {
      drafts.push(draftReversal(original, getNextId(), state, entry));
    }
    if (entry) {
      drafts.push(draftEntry(entry, getNextId(), state, original));
    }
  }

  const accountResults: LedgerPlan['accountResults'] = new Map();
  for (const [accountId, accountState] of state.accountStates) {
    const statements = reconcileAccount(accountState, drafts, state);
    validateAccount(accountState, drafts, statements);
    accountResults.set(accountId, {fromDay: accountState.fromDay, statements});
  }

  for (const {lines} of drafts) {
    lines.push(...createWorldLines(lines));
  }
  return {transactions: drafts, accountResults};
};
