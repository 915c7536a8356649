import {AMOUNT_LIMIT} from '../../limits';
import {assertActive} from '../account';
import {LedgerError} from '../LedgerError';
import {
  compareSortKeys,
  getAccountLines,
  sumAmounts,
  type Statement,
  type Transaction,
} from '../transaction';
import type {AccountState} from './planningState';

const assertEntriesFollowOpening = (
  {account}: AccountState,
  drafts: readonly Transaction[],
  opening: Statement,
) => {
  const entries = drafts.filter(draft => draft.kind !== 'reversal');
  const earlyLine = getAccountLines(entries, account.id).find(
    line => compareSortKeys(line, opening) < 0,
  );
  if (earlyLine) {
    throw new LedgerError({
      code: 'beforeOpening',
      accountId: account.id,
      accountName: account.name,
      openingDay: opening.date,
      entryDay: earlyLine.date,
      isIncome: entries.some(({kind}) => kind === 'income'),
    });
  }
};

const assertPartsWithinFall = (
  {transactionId, date, namedAmount}: Statement,
  fall: number,
  drafts: readonly Transaction[],
) => {
  if (namedAmount > Math.max(0, fall)) {
    // A refused correction is never stored, so its parts stay on the original.
    const correction = drafts.find(draft => draft.id === transactionId);
    throw new LedgerError({
      code: 'partsExceedFall',
      transactionId: correction?.correctsId ?? transactionId,
      date,
    });
  }
};

const assertBalancesInRange = (
  {account, closingBalances}: AccountState,
  drafts: readonly Transaction[],
  statements: readonly Statement[],
) => {
  const accountName = account.name;
  const lines = getAccountLines(drafts, account.id);
  const balances = [
    account.balance + sumAmounts(lines),
    ...[...closingBalances].map(
      ([day, balance]) =>
        balance + sumAmounts(lines.filter(line => line.date <= day)),
    ),
  ];
  if (account.loan && balances.some(balance => balance > 0)) {
    throw new LedgerError({code: 'loanOverpaid', accountName});
  }
  const balancesBeforeStatements = statements.map(
    statement => statement.statedBalance - statement.difference,
  );
  const isOutOfRange = (balance: number) => Math.abs(balance) >= AMOUNT_LIMIT;
  if (balances.concat(balancesBeforeStatements).some(isOutOfRange)) {
    throw new LedgerError({code: 'balanceOutOfRange', accountName});
  }
};

/** Throws a `LedgerError` if the reconciled `drafts` break a rule of the account. */
export const validateAccount = (
  accountState: AccountState,
  drafts: readonly Transaction[],
  statements: readonly Statement[],
): void => {
  const {account, fromDay} = accountState;
  assertActive(account);
  const opening = fromDay <= account.openingDay ? statements[0] : undefined;
  if (opening) {
    assertEntriesFollowOpening(accountState, drafts, opening);
  }
  for (const statement of statements) {
    const fall = statement === opening ? 0 : -statement.difference;
    assertPartsWithinFall(statement, fall, drafts);
  }
  assertBalancesInRange(accountState, drafts, statements);
};
