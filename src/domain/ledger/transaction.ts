import type {Day} from '../calendar/day';
import {groupBy, sumBy} from '../collections';
import type {Money} from '../money/money';

export type TransactionKind =
  | 'income'
  | 'expense'
  | 'refund'
  | 'transfer'
  | 'payment'
  /** A statement: the opening if it is the earliest, otherwise an update. */
  | 'balance'
  /** Keeps a statement true after a change that precedes it. */
  | 'adjustment'
  | 'reversal';

/**
 * The sort key of a line. A statement shares its key only with its own
 * adjustments, reversals and corrections.
 */
export interface SortKey {
  date: Day;
  position: number;
}

export interface Line extends Money, SortKey {
  /** Null is the world account. */
  accountId: string | null;
  /** 1 if the line counts toward burn, -1 if it reverses such a line. */
  spendingSign: number;
  /** Set on the account line of a `balance` transaction. */
  statedBalance: number | null;
}

export interface Transaction {
  /** Ascends in order of creation. */
  id: number;
  kind: TransactionKind;
  date: Day;
  categoryId: string | null;
  /** The payer of an income, or the shop of an expense. */
  source: string;
  note: string;
  isOneOff: boolean;
  receiptId: string | null;
  /** The amount as invoiced, when that is not in the account's currency. */
  foreignMoney: Money | null;
  reversesId: number | null;
  correctsId: number | null;
  /** For an adjustment: the statement that it keeps true, and what caused it. */
  adjustsId: number | null;
  causeId: number | null;
  createdAt: number;
  /** `createdAt`, or the original's for a correction that keeps the date. */
  effectiveAt: number;
  /** The primary account's line, then the target account's, then the world's. */
  lines: [Line, ...Line[]];
}

/** An active (not reversed) `balance` transaction. */
export interface Statement extends SortKey {
  transactionId: number;
  accountId: string;
  statedBalance: number;
  /** The reconciliation, including adjustments. Negative for a fall. */
  difference: number;
  namedAmount: number;
  oneOffAmount: number;
  effectiveAt: number;
}

export interface NamedPart {
  id: string;
  /** The update whose fall this part explains. */
  transactionId: number;
  amount: number;
  categoryId: string;
  note: string;
  isOneOff: boolean;
}

export const compareSortKeys = (left: SortKey, right: SortKey): number => {
  if (left.date === right.date) {
    return left.position - right.position;
  }
  return left.date < right.date ? -1 : 1;
};

export const sumAmounts = (items: readonly {amount: number}[]): number =>
  sumBy(items, item => item.amount);

export const getAccountLines = (
  transactions: readonly Transaction[],
  accountId: string,
): Line[] =>
  transactions
    .flatMap(transaction => transaction.lines)
    .filter(line => line.accountId === accountId);

/** Returns the world lines that bring `accountLines` to zero in each currency. */
export const createWorldLines = (accountLines: readonly Line[]): Line[] =>
  [...groupBy(accountLines, line => line.currency).values()]
    .filter(lines => lines.length === 1 || sumAmounts(lines) !== 0)
    .map(lines => ({
      ...lines[0]!,
      accountId: null,
      amount: 0 - sumAmounts(lines),
      spendingSign: 0,
      statedBalance: null,
    }));
