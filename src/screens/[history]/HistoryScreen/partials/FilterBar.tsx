import {ScrollView, StyleSheet} from 'react-native';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {HISTORY_KINDS, type HistoryFilter} from '@domain/history/historyLine';
import {isActive} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import {FilterChip} from './FilterChip';
import {MonthFilterChip} from './MonthFilterChip';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange(changes: HistoryFilter): void;
}

const text = strings.history.filters;

export const FilterBar = ({filter, onChange}: FilterBarProps) => {
  const accounts = useAppStore(state => state.accounts);
  const categories = useAppStore(state => state.categories);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {accounts.length > 1 && (
        <FilterChip
          title={text.account}
          allTitle={text.allAccounts}
          options={accounts.map(account => ({
            ...getAccountIcon(account),
            value: account.id,
            title: account.name,
            subtitle: isActive(account) ? undefined : text.archived,
          }))}
          value={filter.accountId}
          onChange={accountId => onChange({accountId})}
        />
      )}
      <FilterChip
        title={text.kind}
        allTitle={text.allKinds}
        options={HISTORY_KINDS.map(kind => ({
          ...TRANSACTION_ICONS[kind],
          value: kind,
          title: text.kinds[kind],
        }))}
        value={filter.kind}
        onChange={kind => onChange({kind})}
      />
      <FilterChip
        title={text.category}
        allTitle={text.allCategories}
        options={categories.map(category => ({
          ...getCategoryIcon(category),
          value: category.id,
          title: category.name,
          subtitle: category.type === 'income' ? text.kinds.income : undefined,
        }))}
        value={filter.categoryId}
        onChange={categoryId => onChange({categoryId})}
      />
      <MonthFilterChip
        value={filter.month}
        onChange={month => onChange({month})}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The chips' touch targets supply part of the spacing.
  bar: {marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm},
  chips: {gap: 6, paddingHorizontal: SPACING.lg},
});
