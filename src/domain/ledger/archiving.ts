import {isActive, type Account} from './account';
import {acceptsFlows} from './flowAccounts';

/** Lists the active accounts, other than `accountId`, that take income and expenses. */
export const listOtherSpendingAccounts = (
  accounts: readonly Account[],
  accountId: string,
): Account[] =>
  accounts.filter(account => account.id !== accountId && acceptsFlows(account));

export const findLoanPaidFrom = (
  accounts: readonly Account[],
  accountId: string,
): Account | undefined =>
  accounts.find(
    account => isActive(account) && account.loan?.payingAccountId === accountId,
  );
