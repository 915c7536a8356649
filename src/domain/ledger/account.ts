import {addDays, type Day} from '../calendar/day';
import {LedgerError} from './LedgerError';

export const LEDGER_ACCOUNT_KINDS = [
  'bank',
  'cash',
  'savings',
  'crypto',
  'debt',
] as const;

export type LedgerAccountKind = (typeof LEDGER_ACCOUNT_KINDS)[number];

export interface LoanTerms {
  /** Percent per year. */
  apr: number;
  monthlyPayment: number;
  payingAccountId: string;
}

/** The fields that the user sets. */
export interface AccountDetails {
  name: string;
  currency: string;
  kind: LedgerAccountKind;
  isInRunway: boolean;
  /** A `debt` account is a loan if it has terms, and otherwise a card. */
  loan: LoanTerms | null;
}

export interface Account extends AccountDetails {
  id: string;
  archivedDay: Day | null;
  /** Negative for money owed. */
  balance: number;
  /** The transaction of the earliest statement. */
  openingId: number;
  openingDay: Day;
  lastStatementDay: Day;
}

export type LoanAccount = Account & {loan: LoanTerms};

export const isLoan = (account: Account): account is LoanAccount =>
  account.loan !== null;

export const isActive = (account: Account): boolean =>
  account.archivedDay === null;

/** Converts between a ledger balance and what the user types, in either direction. */
export const negateIfDebt = (
  kind: LedgerAccountKind,
  amount: number,
): number => (kind === 'debt' ? 0 - amount : amount);

export const getAccount = <Item extends Pick<Account, 'id'>>(
  accounts: readonly Item[],
  id: string,
): Item => {
  const account = accounts.find(candidate => candidate.id === id);
  if (!account) {
    throw new RangeError(`No account with id ${id}`);
  }
  return account;
};

export const findLoanPaidFrom = (
  accounts: readonly Account[],
  accountId: string,
): Account | undefined =>
  accounts.find(
    account => isActive(account) && account.loan?.payingAccountId === accountId,
  );

export const assertActive = ({
  name,
  archivedDay,
}: Pick<Account, 'name' | 'archivedDay'>): void => {
  if (archivedDay !== null) {
    throw new LedgerError({code: 'archivedAccount', accountName: name});
  }
};

/** Returns the first day on which `account` counts as stale. */
export const getStaleDay = (account: Account, staleDays: number): Day =>
  addDays(account.lastStatementDay, staleDays);
