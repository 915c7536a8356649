import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import type {ConvertedFlow} from '@db/queries/convertedFlows';
import type {MonthEntry} from '@db/queries/monthEntries';
import {getAccount} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLineContext} from '@hooks/useLineContext';
import {ConvertedFlowRow} from '../../partials/ConvertedFlowRow';

const KIND_NAMES = {
  ...strings.history.kinds,
  namedPart: strings.naming.namedPart,
};

export const MonthEntryRow = ({entry}: {entry: ConvertedFlow<MonthEntry>}) => {
  const navigation = useAppNavigation();
  const {accounts, categories} = useLineContext();
  const {kind, note, transactionId} = entry;
  const category = categories.find(({id}) => id === entry.categoryId);
  // The page's title is already the source of an income, or the category of spending.
  const name = kind === 'income' ? category?.name : entry.source;
  const title = name || note || KIND_NAMES[kind];
  const isIncomeOrExpense = kind === 'income' || kind === 'expense';
  return (
    <ConvertedFlowRow
      {...(kind === 'income' && !category
        ? TRANSACTION_ICONS.income
        : getCategoryIcon(category))}
      flow={entry}
      title={title}
      captions={[
        getAccount(accounts, entry.accountId).name,
        !isIncomeOrExpense && title !== KIND_NAMES[kind] && KIND_NAMES[kind],
        entry.isOneOff && strings.common.fields.isOneOff,
        title !== note && note,
      ]}
      onPress={() => navigation.navigate('TransactionDetail', {transactionId})}
    />
  );
};
