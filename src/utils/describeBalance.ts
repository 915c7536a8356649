import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';

const {common} = strings;

/** "Balance €50.00", "Balance €50.00 → €40.00", or "Owed …" for a debt not in credit. */
export const describeBalance = (
  {kind, currency, balance}: Account,
  balanceAfter: number,
  formatAmount: (money: Money) => string,
): string => {
  const isOwed = kind === 'debt' && balance <= 0 && balanceAfter <= 0;
  const label = isOwed ? common.owed : common.balance;
  const formatBalance = (amount: number) =>
    formatAmount({amount: isOwed ? -amount : amount, currency});
  return balanceAfter === balance
    ? `${label} ${formatBalance(balance)}`
    : common.valueChange(
        label,
        formatBalance(balance),
        formatBalance(balanceAfter),
      );
};
