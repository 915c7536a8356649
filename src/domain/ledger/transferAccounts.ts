import {isActive, isLoan, type Account} from './account';
import {getDefaultFlowAccount, listOtherFlowAccounts} from './flowAccounts';

export interface TransferAccountIds {
  accountId: string;
  targetAccountId: string;
}

/** Prefers a bank account in the same currency, then any account but a card. */
const findCounterpart = (accounts: readonly Account[], account: Account) => {
  const candidates = listOtherFlowAccounts(accounts, account.id);
  return (
    candidates.find(
      ({kind, currency}) => kind === 'bank' && currency === account.currency,
    ) ??
    candidates.find(({kind}) => kind !== 'debt') ??
    candidates[0]
  );
};

/**
 * Chooses the sides of a new transfer, given at most one. Needs two active
 * accounts. A loan is never the target, because repaying it is a payment.
 */
export const getDefaultTransferAccountIds = (
  accounts: readonly Account[],
  {accountId, targetAccountId}: Partial<TransferAccountIds>,
): TransferAccountIds => {
  const account = getDefaultFlowAccount(accounts, [accountId, targetAccountId]);
  const counterpart =
    findCounterpart(accounts, account) ??
    accounts.filter(isLoan).find(isActive)!;
  return account.id === targetAccountId || counterpart.loan
    ? {accountId: counterpart.id, targetAccountId: account.id}
    : {accountId: account.id, targetAccountId: counterpart.id};
};
