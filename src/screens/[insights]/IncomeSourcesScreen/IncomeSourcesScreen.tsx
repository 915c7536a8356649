import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {
  BreakdownReport,
  type BreakdownRow,
} from '@components/organisms/BreakdownReport';
import {PageScroll} from '@components/templates/PageScroll';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {queryLatestIncomeMonth} from '@db/queries/monthBreakdown';
import type {MonthBreakdown} from '@domain/reports/monthBreakdown';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';

const text = strings.insights.income;

export const IncomeSourcesScreen = () => {
  const navigation = useAppNavigation();
  const query = useLiveQuery(queryLatestIncomeMonth);
  const listRows = ({month, income}: MonthBreakdown): BreakdownRow[] =>
    income.map(({source, normalizedSource, amount}) => {
      const title = source || text.noSource;
      return {
        ...TRANSACTION_ICONS.income,
        key: normalizedSource,
        title,
        amount,
        onPress: () =>
          navigation.navigate('MonthEntries', {month, title, normalizedSource}),
      };
    });
  return (
    <PageScroll>
      <QueryBoundary query={query}>
        {latestMonth =>
          latestMonth ? (
            <BreakdownReport
              type="income"
              latestMonth={latestMonth}
              listRows={listRows}
              totalLabel={text.total}
              emptyMonthMessage={text.emptyMonth}
            />
          ) : (
            <EmptyState
              {...TRANSACTION_ICONS.income}
              title={text.emptyTitle}
              message={text.emptyMessage}
              action={{
                label: text.add,
                onPress: () => navigation.navigate('IncomeEditor'),
              }}
            />
          )
        }
      </QueryBoundary>
    </PageScroll>
  );
};
