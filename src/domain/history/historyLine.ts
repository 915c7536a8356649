import type {Month} from '../calendar/day';
import {getAccount, isActive, type Account} from '../ledger/account';
import type {SortKey, TransactionKind} from '../ledger/transaction';
import type {Money} from '../money/money';

export const HISTORY_KINDS = [
  'income',
  'expense',
  'refund',
  'transfer',
  'payment',
  'balance',
  'correction',
] as const;

/** A line must match every field that is set. */
export interface HistoryFilter {
  accountId?: string;
  /** A reversal has its original's kind, and an adjustment has `balance`. */
  kind?: (typeof HISTORY_KINDS)[number];
  /** Also matches an update with a named part in the category. */
  categoryId?: string;
  month?: Month;
  searchText?: string;
  transactionIds?: readonly number[];
}

/** The total order of lines: the sort key, then the line id. */
export interface HistoryCursor extends SortKey {
  id: number;
}

/** An account's line, with the fields of its transaction. */
export interface HistoryLine extends HistoryCursor, Money {
  transactionId: number;
  accountId: string;
  /** The account's balance after this line. */
  balance: number;
  kind: TransactionKind;
  /** Set on a reversal. */
  originalKind: TransactionKind | null;
  /** Set on an adjustment. */
  causeKind: TransactionKind | 'correction' | null;
  /** The other side of a transfer or a payment. */
  otherAccountId: string | null;
  categoryId: string | null;
  source: string;
  note: string;
  isOneOff: boolean;
  foreignMoney: Money | null;
  /** `correction` is an active transaction that replaces another. */
  status: 'active' | 'correction' | 'reversed' | 'corrected';
  /** Whether this was the account's earliest statement when it was made. */
  wasOpening: boolean;
  /** An active statement's reconciliation, including adjustments; otherwise 0. */
  difference: number;
  namedAmount: number;
  /** The category of each named part. */
  partCategoryIds: string[];
}

export interface HistoryPage {
  /** Newest first. */
  lines: HistoryLine[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export const isReversed = ({status}: HistoryLine): boolean =>
  status === 'reversed' || status === 'corrected';

/** Tells whether `line` is a statement other than an opening, current or replaced. */
export const isUpdate = (
  line: HistoryLine,
  accounts: readonly Account[],
): boolean =>
  line.kind === 'balance' &&
  (isReversed(line)
    ? !line.wasOpening
    : getAccount(accounts, line.accountId).openingId !== line.transactionId);

/** Tells whether `line` is an active update whose reconciliation is spending. */
export const hasFall = (
  line: HistoryLine,
  accounts: readonly Account[],
): boolean =>
  isUpdate(line, accounts) &&
  line.difference < 0 &&
  !getAccount(accounts, line.accountId).loan;

/** Returns the account, on either side of `line`, that is archived. */
export const findArchivedAccount = (
  {accountId, otherAccountId}: HistoryLine,
  accounts: readonly Account[],
): Account | undefined =>
  accounts.find(
    account =>
      !isActive(account) &&
      (account.id === accountId || account.id === otherAccountId),
  );

export const canCorrect = (
  line: HistoryLine,
  accounts: readonly Account[],
): boolean =>
  line.kind !== 'reversal' &&
  line.kind !== 'adjustment' &&
  !isReversed(line) &&
  !findArchivedAccount(line, accounts);

export const canReverse = (
  line: HistoryLine,
  accounts: readonly Account[],
): boolean =>
  canCorrect(line, accounts) &&
  accounts.every(({openingId}) => openingId !== line.transactionId);

/** Returns an update's fall less its named parts. Negative for a rise. */
export const getUnexplainedAmount = ({
  difference,
  namedAmount,
}: Pick<HistoryLine, 'difference' | 'namedAmount'>): number =>
  0 - difference - namedAmount;

export const canName = (
  line: HistoryLine,
  accounts: readonly Account[],
): boolean =>
  hasFall(line, accounts) &&
  canCorrect(line, accounts) &&
  getUnexplainedAmount(line) > 0;
