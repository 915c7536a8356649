import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import {formatMoney} from '@domain/money/formatMoney';
import type {Money} from '@domain/money/money';
import type {DecimalMark} from '@domain/money/parseAmount';
import {getRunwayDays, type CurrentRunway} from '@domain/runway/countdown';
import {
  convertToLens,
  getActiveLens,
  type LensContext,
} from '@domain/runway/lens';
import {describeBalance} from './describeBalance';
import {formatRunwayDays, formatRunwayNumber} from './formatDays';

interface Figures extends LensContext {
  accounts: readonly Account[];
  runway: CurrentRunway;
}

/** Names the figure that a save changed: the runway if it moved, else a balance. */
export const describeChange = (
  previousState: Figures,
  nextState: Figures,
  now: number,
  decimalMark: DecimalMark,
): string | undefined => {
  const daysAfter = getRunwayDays(nextState.runway, now);
  const textBefore = formatRunwayNumber(
    getRunwayDays(previousState.runway, now),
    decimalMark,
  );
  if (textBefore !== formatRunwayNumber(daysAfter, decimalMark)) {
    return strings.common.runwayChange(
      textBefore,
      formatRunwayDays(daysAfter, decimalMark),
    );
  }

  const formatAmount = (money: Money) =>
    formatMoney(
      convertToLens(money, getActiveLens(nextState), nextState.converter),
      decimalMark,
    );
  for (const {id, name, balance} of nextState.accounts) {
    const previousAccount = previousState.accounts.find(
      account => account.id === id,
    );
    if (previousAccount && previousAccount.balance !== balance) {
      return strings.common.accountBalance(
        name,
        describeBalance(previousAccount, balance, formatAmount),
      );
    }
  }
  return undefined;
};
