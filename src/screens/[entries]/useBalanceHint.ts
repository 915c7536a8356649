import type {Account} from '@domain/ledger/account';
import {getPlannedBalance} from '@domain/ledger/planning/getPlannedBalance';
import type {LedgerPlan} from '@domain/ledger/planning/planChanges';
import {useLens} from '@hooks/useLens';
import {describeBalance} from '@utils/describeBalance';

/** Describes the balance of `account`, and what `plan` would make it. */
export const useBalanceHint = (
  account: Account,
  plan: LedgerPlan | undefined,
): string => {
  const {formatAmount} = useLens();
  const balanceAfter = plan
    ? getPlannedBalance(account, plan)
    : account.balance;
  return describeBalance(account, balanceAfter, formatAmount);
};
