import {
  compareSortKeys,
  getAccountLines,
  sumAmounts,
  type SortKey,
  type Statement,
  type Transaction,
} from '../transaction';
import {createTransaction} from './createTransaction';
import type {AccountState, PlanningState} from './planningState';

/** Lists the statements that are active once `drafts` are applied. */
const mergeStatements = (
  {account, statements}: AccountState,
  drafts: readonly Transaction[],
): Statement[] => {
  const reversedIds = new Set(drafts.map(draft => draft.reversesId));
  const draftedStatements = drafts.flatMap(draft => {
    const {accountId, date, position, statedBalance} = draft.lines[0];
    if (accountId !== account.id || statedBalance === null) {
      return [];
    }
    const correctedStatement = statements.find(
      statement => statement.transactionId === draft.correctsId,
    );
    return {
      transactionId: draft.id,
      accountId,
      date,
      position,
      statedBalance,
      difference: 0,
      namedAmount: correctedStatement?.namedAmount ?? 0,
      oneOffAmount: correctedStatement?.oneOffAmount ?? 0,
      effectiveAt: draft.effectiveAt,
    };
  });
  return statements
    .filter(statement => !reversedIds.has(statement.transactionId))
    .concat(draftedStatements)
    .sort(compareSortKeys);
};

/**
 * Makes every stated balance of one account true: sets the amount of each
 * drafted statement, and appends an adjustment to `drafts` for each stored
 * statement that the drafts would falsify. Returns the resulting statements.
 */
export const reconcileAccount = (
  accountState: AccountState,
  drafts: Transaction[],
  {nextTransactionId, now}: PlanningState,
): Statement[] => {
  const {account, closingBalances} = accountState;
  const storedBalanceByPosition = new Map(
    accountState.statements.map(({position, statedBalance}) => [
      position,
      statedBalance,
    ]),
  );
  const getLinesUpTo = (transactions: Transaction[], sortKey: SortKey) =>
    getAccountLines(transactions, account.id).filter(
      line => compareSortKeys(line, sortKey) <= 0,
    );

  return mergeStatements(accountState, drafts).map(statement => {
    const {transactionId, date, position, statedBalance} = statement;
    // A statement at a new position follows every stored line of its date.
    const storedBalance =
      storedBalanceByPosition.get(position) ?? closingBalances.get(date)!;
    const amount =
      statedBalance -
      storedBalance -
      sumAmounts(getLinesUpTo(drafts, statement));

    const statementDraft = drafts.find(draft => draft.id === transactionId);
    if (statementDraft) {
      statementDraft.lines[0].amount = amount;
    } else if (amount !== 0) {
      const cause = drafts.findLast(
        draft =>
          draft.kind !== 'adjustment' &&
          getLinesUpTo([draft], statement).length > 0,
      );
      const line = {
        accountId: account.id,
        currency: account.currency,
        amount,
        date,
        position,
        spendingSign: 0,
        statedBalance: null,
      };
      drafts.push(
        createTransaction({
          id: nextTransactionId + drafts.length,
          kind: 'adjustment',
          adjustsId: transactionId,
          causeId: cause?.id ?? null,
          createdAt: now,
          lines: [line],
        }),
      );
    }
    return {...statement, difference: statement.difference + amount};
  });
};
