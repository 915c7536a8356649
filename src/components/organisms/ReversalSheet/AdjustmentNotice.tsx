import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import type {Line} from '@domain/ledger/transaction';
import {useAppStore} from '@hooks/useAppStore';
import {useLineContext} from '@hooks/useLineContext';
import {formatDay} from '@utils/formatDate';

const text = strings.history.reversal;

/** Says which later update absorbs a reversal, and how. */
export const AdjustmentNotice = ({adjustment}: {adjustment: Line}) => {
  const {accountId, amount, currency, date} = adjustment;
  const {accounts, formatAmount} = useLineContext();
  const today = useAppStore(state => state.today);
  const {name, loan} = getAccount(accounts, accountId!);
  const balanceText = text.keptBalance(name, formatDay(date, today));
  const amountText = formatAmount({amount: Math.abs(amount), currency});
  const spendingText =
    amount < 0
      ? text.moreUnexplained(amountText)
      : text.lessUnexplained(amountText);
  return (
    <Notice message={loan ? balanceText : `${balanceText} ${spendingText}`} />
  );
};
