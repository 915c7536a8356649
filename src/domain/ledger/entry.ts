import type {Day} from '../calendar/day';
import type {Money} from '../money/money';
import type {Transaction} from './transaction';

interface MovementFields {
  accountId: string;
  /** Positive, in the account's currency. */
  amount: number;
  date: Day;
  /** Sorts the entry before the account's last update on `date`. */
  isInBalance?: boolean;
  isOneOff?: boolean;
  categoryId?: string | null;
  source?: string;
  note?: string;
  receiptId?: string | null;
  foreignMoney?: Money | null;
}

export interface FlowEntry extends MovementFields {
  kind: 'income' | 'expense' | 'refund';
}

/** For a payment, the target is the loan and `targetAmount` the principal repaid. */
export interface TransferEntry extends MovementFields {
  kind: 'transfer' | 'payment';
  targetAccountId: string;
  targetAmount: number;
}

export interface BalanceEntry {
  kind: 'balance';
  accountId: string;
  /** The ledger's sign: negative for money owed. */
  balance: number;
  date: Day;
}

export type Entry = FlowEntry | TransferEntry | BalanceEntry;

export const hasReceipt = (
  entry: Entry,
): entry is Entry & {receiptId: string} =>
  entry.kind !== 'balance' && Boolean(entry.receiptId);

/** An addition has only `entry`, a reversal only `original`, a correction both. */
export interface LedgerChange {
  entry?: Entry;
  original?: Transaction & {reversedById: number | null};
}

/** Lists the account and date of every line that `change` writes. */
export const getAffectedAccountDays = ({
  entry,
  original,
}: LedgerChange): {accountId: string; date: Day}[] => {
  const accountDays = (original?.lines ?? []).flatMap(({accountId, date}) =>
    accountId === null ? [] : [{accountId, date}],
  );
  if (entry) {
    accountDays.push({accountId: entry.accountId, date: entry.date});
  }
  if (entry && 'targetAccountId' in entry) {
    accountDays.push({accountId: entry.targetAccountId, date: entry.date});
  }
  return accountDays;
};
