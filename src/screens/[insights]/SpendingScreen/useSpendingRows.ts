import type {BreakdownRow} from '@components/organisms/BreakdownReport';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {UNEXPLAINED_ICON} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import type {MonthBreakdown} from '@domain/reports/monthBreakdown';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

const text = strings.insights.spending;

const describeUnexplained = (amount: number) => {
  if (amount === 0) {
    return text.allExplained;
  }
  return amount > 0 ? text.nameHint : text.rise;
};

/** Returns a function that lists a month's categories, then its Unexplained line. */
export const useSpendingRows = () => {
  const navigation = useAppNavigation();
  const categories = useAppStore(state => state.categories);

  return ({
    month,
    spending,
    unexplainedAmount,
  }: MonthBreakdown): BreakdownRow[] => {
    if (spending.length === 0 && unexplainedAmount === 0) {
      return [];
    }
    const categoryRows = spending.map(({categoryId, amount}) => {
      const category = categories.find(({id}) => id === categoryId);
      const title = category?.name ?? text.uncategorised;
      return {
        ...getCategoryIcon(category),
        key: `category:${categoryId}`,
        title,
        detail: amount < 0 ? text.refunded : undefined,
        amount,
        onPress: () =>
          navigation.navigate('MonthEntries', {month, title, categoryId}),
      };
    });
    const unexplainedRow: BreakdownRow = {
      ...UNEXPLAINED_ICON,
      key: 'unexplained',
      hasFixedTint: true,
      title: strings.naming.unexplained,
      detail: describeUnexplained(unexplainedAmount),
      amount: unexplainedAmount,
      onPress: () => navigation.navigate('UnexplainedSpending', {month}),
    };
    return [...categoryRows, unexplainedRow];
  };
};
