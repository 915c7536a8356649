import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {ListRow} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import type {ReceiptExpense} from '@db/queries/receiptExpenses';
import {getAccount} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {joinCaptions} from '@utils/describeLine';
import {formatShortDay} from '@utils/formatDate';

const text = strings.receipts.expense;

export const LinkedExpenseRow = ({expense}: {expense: ReceiptExpense}) => {
  const navigation = useAppNavigation();
  const {transactionId, accountId, categoryId, date, amount} = expense;
  const subtitle = useAppStore(({accounts, categories, today}) =>
    joinCaptions([
      getAccount(accounts, accountId).name,
      categories.find(({id}) => id === categoryId)?.name,
      formatShortDay(date, today),
    ]),
  );
  return (
    <ListRow
      icon={faCircleCheck}
      tint="green"
      title={amount > 0 ? text.linkedRefund : text.linkedExpense}
      subtitle={subtitle}
      onPress={() => navigation.navigate('TransactionDetail', {transactionId})}
    />
  );
};
