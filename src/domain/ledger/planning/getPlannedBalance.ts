import type {Account} from '../account';
import {getAccountLines, sumAmounts} from '../transaction';
import type {LedgerPlan} from './planChanges';

/** Returns the balance that `account` will have once `plan` is committed. */
export const getPlannedBalance = (account: Account, plan: LedgerPlan): number =>
  account.balance + sumAmounts(getAccountLines(plan.transactions, account.id));
