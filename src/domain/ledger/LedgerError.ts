import type {Day} from '../calendar/day';

export type LedgerViolation =
  | {code: 'archivedAccount'; accountName: string}
  | {code: 'nonZeroBalance'; accountName: string}
  | {code: 'balanceOutOfRange'; accountName: string}
  | {code: 'loanOverpaid'; accountName: string}
  | {code: 'flowOnLoan'; accountName: string}
  | {
      code: 'beforeOpening';
      accountId: string;
      accountName: string;
      openingDay: Day;
      entryDay: Day;
      isIncome: boolean;
    }
  | {code: 'openingAfterEntries'; firstEntryDay: Day}
  | {code: 'partsExceedFall'; transactionId: number; date: Day}
  | {code: 'notNameable'}
  | {code: 'alreadyReversed'}
  | {code: 'notReversible'}
  | {code: 'openingNotReversible'};

/** Thrown before anything is written, when a change would break a ledger rule. */
export class LedgerError extends Error {
  readonly violation: LedgerViolation;

  constructor(violation: LedgerViolation) {
    super(`Ledger rule violated: ${JSON.stringify(violation)}`);
    this.violation = violation;
  }
}
