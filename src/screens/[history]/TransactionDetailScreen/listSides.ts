import {faPercent} from '@fortawesome/free-solid-svg-icons/faPercent';
import {getAccountIcon} from '@constants/icons/accountIcons';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {
  TRANSACTION_ICONS,
  UNEXPLAINED_ICON,
} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import type {HistoryLine} from '@domain/history/historyLine';
import {getAccount} from '@domain/ledger/account';
import {toStatedMoney} from '@domain/ledger/statedBalance';
import type {Money} from '@domain/money/money';
import {describeLine, type LineContext} from '@utils/describeLine';

export interface Side extends TintedIcon {
  title: string;
  /** Negative on the side that the money left. */
  money: Money;
  /** An account's running balance. */
  subtitle?: string;
}

const {balanceAfter, owedAfter, worldNames} = strings.transactionDetail;

/** Names the world account after what it stands for in `line`'s transaction. */
const describeWorld = (
  line: HistoryLine,
  context: LineContext,
): Omit<Side, 'money'> => {
  switch (line.kind) {
    case 'transfer':
      return {...TRANSACTION_ICONS.transfer, title: worldNames.transfer};
    case 'payment':
      return {icon: faPercent, tint: 'orange', title: worldNames.interest};
    case 'balance':
    case 'adjustment':
      if (line.wasOpening) {
        return {...TRANSACTION_ICONS.opening, title: worldNames.opening};
      }
      return getAccount(context.accounts, line.accountId).loan
        ? {...TRANSACTION_ICONS.balance, title: worldNames.loanUpdate}
        : {...UNEXPLAINED_ICON, title: strings.naming.unexplained};
    default: {
      const {icon, tint, title} = describeLine(line, context);
      const categoryName = line.categoryId && title;
      return {
        icon,
        tint,
        title: line.source || categoryName || worldNames.unnamed,
      };
    }
  }
};

const getWorldMoney = ({
  transaction,
  accountLines,
}: TransactionDetail): Money | null => {
  const {foreignMoney, kind, lines} = transaction;
  const worldLines = lines.filter(({accountId}) => accountId === null);
  if (worldLines.length === 1) {
    return worldLines[0]!;
  }
  // Across currencies the world lines only mirror the accounts' lines.
  const interest =
    kind === 'payment' && foreignMoney
      ? foreignMoney.amount - accountLines[1]!.amount
      : 0;
  return interest > 0 ? {...foreignMoney!, amount: interest} : null;
};

/** Lists where a transaction's money came from, then where it went. */
export const listSides = (
  detail: TransactionDetail,
  context: LineContext,
): Side[] => {
  const {line, accountLines, links} = detail;
  const sides = accountLines.map(
    ({accountId, amount, balance, currency}): Side => {
      const account = getAccount(context.accounts, accountId);
      return {
        ...getAccountIcon(account),
        title: account.name,
        money: {amount, currency},
        subtitle:
          account.kind === 'debt' && balance <= 0
            ? owedAfter(context.formatAmount(toStatedMoney(account, balance)))
            : balanceAfter(context.formatAmount({amount: balance, currency})),
      };
    },
  );
  const money = getWorldMoney(detail);
  if (money) {
    const subjectLine =
      line.kind === 'reversal'
        ? links.find(({relation}) => relation === 'original')!.line
        : line;
    sides.push({...describeWorld(subjectLine, context), money});
  }
  return sides.sort(
    (left, right) =>
      Math.sign(left.money.amount) - Math.sign(right.money.amount),
  );
};
