import {strings} from '@constants/languages';
import {countDaysBetween} from '@domain/calendar/day';
import {getStaleDay, isActive, type Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import {useAppStore} from './useAppStore';

/** `homeMoney` stays in the account's currency when there is no rate. */
export const useAccountSummary = (account: Account) => {
  const {converter, homeCurrency, staleDays, today} = useAppStore(state => ({
    converter: state.converter,
    homeCurrency: state.settings.homeCurrency,
    staleDays: state.settings.staleDays,
    today: state.today,
  }));
  const money: Money = {amount: account.balance, currency: account.currency};
  const homeAmount = converter.convertMoney(money, homeCurrency);
  return {
    homeMoney:
      homeAmount === null
        ? money
        : {amount: homeAmount, currency: homeCurrency},
    isStale: isActive(account) && getStaleDay(account, staleDays) <= today,
    updateAgeText: strings.accounts.updateAge(
      countDaysBetween(account.lastStatementDay, today),
    ),
  };
};
