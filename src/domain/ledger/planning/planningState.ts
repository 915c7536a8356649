import type {Day} from '../../calendar/day';
import type {Account} from '../account';
import type {Statement} from '../transaction';

/** The stored data that planning needs for one affected account. */
export interface AccountState {
  account: Omit<Account, 'openingId'> & {openingId: number | null};
  /** The earliest date that the changes affect. */
  fromDay: Day;
  /** The statements dated `fromDay` or later, in ledger order. */
  statements: Statement[];
  /** The balance at the end of each affected date. */
  closingBalances: Map<Day, number>;
  /** The date of the first active transaction after the opening. */
  firstEntryDay: Day | null;
}

export interface PlanningState {
  accountStates: Map<string, AccountState>;
  nextTransactionId: number;
  now: number;
}

export const getAccountState = (
  state: PlanningState,
  accountId: string,
): AccountState => {
  const accountState = state.accountStates.get(accountId);
  if (!accountState) {
    throw new RangeError(`No planning state for accountId ${accountId}`);
  }
  return accountState;
};
