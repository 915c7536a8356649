import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {
  BreakdownReport,
  type BreakdownRow,
} from '@components/organisms/BreakdownReport';
import {PageScroll} from '@components/templates/PageScroll';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {queryLatestIncomeMonth} from '@db/queries/monthBreakdown';
import type {MonthBreakdown} from '@domain/reports/monthBreakdown';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';

const text = strings.insights.income;
const INCOME_ICON: TintedIcon = {icon: faArrowUp, tint: 'green'};

export const IncomeSourcesScreen = () => {
  const navigation = useAppNavigation();
  const query = useLiveQuery(queryLatestIncomeMonth);
  const listRows = ({month, income}: MonthBreakdown): BreakdownRow[] =>
    income.map(({source, normalizedSource, amount}) => {
      const title = source || text.noSource;
      return {
        ...INCOME_ICON,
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
              {...INCOME_ICON}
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
