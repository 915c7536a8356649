import {isActive, isLoan, type Account} from './account';

/** Tells whether `account` can take an income, an expense or a loan payment. */
export const acceptsFlows = (account: Account): boolean =>
  isActive(account) && !isLoan(account);

/** Includes `selectedId`, which is archived when correcting one of its entries. */
export const listFlowAccounts = (
  accounts: readonly Account[],
  selectedId?: string,
): Account[] =>
  accounts.filter(
    account => acceptsFlows(account) || account.id === selectedId,
  );

export const listOtherFlowAccounts = (
  accounts: readonly Account[],
  accountId: string,
): Account[] => listFlowAccounts(accounts).filter(({id}) => id !== accountId);

/** Returns the first of `preferredIds` that accepts flows, else any account that does. */
export const getDefaultFlowAccount = (
  accounts: readonly Account[],
  preferredIds: readonly (string | undefined)[] = [],
): Account => {
  const preferredAccounts = preferredIds.flatMap(preferredId =>
    accounts.filter(({id}) => id === preferredId),
  );
  return [...preferredAccounts, ...accounts].find(acceptsFlows) ?? accounts[0]!;
};
