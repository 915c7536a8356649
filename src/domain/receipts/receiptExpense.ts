import {addDays, type Day} from '../calendar/day';
import type {Account} from '../ledger/account';
import {acceptsFlows} from '../ledger/flowAccounts';
import {MAX_FUTURE_DAYS} from '../limits';

/** Returns `purchaseDay`, moved into the range of dates that `account` accepts. */
export const getExpenseDay = (
  purchaseDay: Day,
  {openingDay}: Account,
  today: Day,
): Day => {
  const day =
    purchaseDay > addDays(today, MAX_FUTURE_DAYS) ? today : purchaseDay;
  return day < openingDay ? openingDay : day;
};

/** Prefers the account last used at the shop, then an everyday one in `currency`. */
export const selectPayingAccount = (
  accounts: readonly Account[],
  currency: string,
  lastAccountId: string | null,
): Account | undefined => {
  const candidates = accounts.filter(acceptsFlows);
  const everydayAccounts = (['cash', 'bank', 'debt'] as const).flatMap(kind =>
    candidates.filter(account => account.kind === kind),
  );
  return (
    candidates.find(({id}) => id === lastAccountId) ??
    everydayAccounts.find(account => account.currency === currency) ??
    everydayAccounts[0] ??
    candidates[0]
  );
};
