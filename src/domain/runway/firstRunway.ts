import {addDays, findLatestDay, type Day} from '../calendar/day';
import type {Account} from '../ledger/account';
import {MIN_HISTORY_DAYS} from './burn';

const EARLIER_BALANCE_DAYS_AGO = 30;

/** Returns the date suggested for a balance that gives a runway at once. */
export const getEarlierBalanceDay = (today: Day): Day =>
  addDays(today, -EARLIER_BALANCE_DAYS_AGO);

/** Returns the earliest date of an update that gives a runway. */
export const getFirstRunwayDay = (startDay: Day): Day =>
  addDays(startDay, MIN_HISTORY_DAYS);

/** Returns the earliest date of an update that ends `account`'s provisional state. */
export const getFirstUsableUpdateDay = (account: Account, startDay: Day): Day =>
  findLatestDay([getFirstRunwayDay(startDay), addDays(account.openingDay, 1)])!;
