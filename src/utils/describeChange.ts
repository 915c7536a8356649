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
  before: Figures,
  after: Figures,
  now: number,
  decimalMark: DecimalMark,
): string | undefined => {
  const daysAfter = getRunwayDays(after.runway, now);
  const textBefore = formatRunwayNumber(
    getRunwayDays(before.runway, now),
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
      convertToLens(money, getActiveLens(after), after.converter),
      decimalMark,
    );
  for (const {id, name, balance} of after.accounts) {
    const previous = before.accounts.find(account => account.id === id);
    if (previous && previous.balance !== balance) {
      return strings.common.accountBalance(
        name,
        describeBalance(previous, balance, formatAmount),
      );
    }
  }
  return undefined;
};
