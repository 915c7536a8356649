import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {toAccountOption} from '@components/organisms/AccountField';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {ReceiptDetail} from '@db/queries/receiptDetail';
import type {Money} from '@domain/money/money';
import {acceptsFlows} from '@domain/ledger/flowAccounts';
import {selectPayingAccount} from '@domain/receipts/receiptExpense';
import {useAppStore} from '@hooks/useAppStore';
import {LogTotalButtons} from './LogTotalButtons';

const text = strings.receipts.expense;

/** Logs the total in one tap, with chips to change the suggested account and category. */
export const LogTotalFooter = ({
  detail,
  money,
}: {
  detail: ReceiptDetail;
  money: Money;
}) => {
  const accounts = useAppStore(state => state.accounts.filter(acceptsFlows));
  const categories = useAppStore(state =>
    state.categories.filter(({type}) => type === 'expense'),
  );
  const [openSheet, setOpenSheet] = useState<'account' | 'category' | null>(
    null,
  );
  // Until the user chooses, both ids default to their suggestions, which can
  // change when the items arrive.
  const [accountId = detail.lastAccountId, setAccountId] = useState<string>();
  const [categoryId = detail.suggestedCategoryId, setCategoryId] = useState<
    string | null
  >();
  const account = selectPayingAccount(accounts, money.currency, accountId);
  const category = categories.find(({id}) => id === categoryId);
  if (!account) {
    return null;
  }
  const categoryName = category?.name ?? text.noCategory;
  return (
    <View>
      <View style={styles.chips}>
        <Chip
          hasOptions
          icon={getAccountIcon(account).icon}
          label={account.name}
          aria-label={`${text.paidFrom}: ${account.name}`}
          onPress={() => setOpenSheet('account')}
          style={styles.chip}
        />
        <Chip
          hasOptions
          icon={getCategoryIcon(category).icon}
          label={categoryName}
          aria-label={`${strings.common.fields.category}: ${categoryName}`}
          onPress={() => setOpenSheet('category')}
          style={styles.chip}
        />
      </View>
      <LogTotalButtons
        receipt={detail.receipt}
        money={money}
        account={account}
        categoryId={categoryId}
      />
      <OptionSheet<string>
        title={text.paidFrom}
        isOpen={openSheet === 'account'}
        onClose={() => setOpenSheet(null)}
        options={accounts.map(toAccountOption)}
        value={account.id}
        onSelect={setAccountId}
      />
      <OptionSheet
        title={strings.common.fields.category}
        isOpen={openSheet === 'category'}
        onClose={() => setOpenSheet(null)}
        options={[...categories, undefined].map(option => ({
          ...getCategoryIcon(option),
          value: option?.id ?? null,
          title: option?.name ?? text.noCategory,
        }))}
        value={categoryId}
        onSelect={setCategoryId}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {flexShrink: 1, maxWidth: '50%'},
  chips: {
    flexDirection: 'row',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
