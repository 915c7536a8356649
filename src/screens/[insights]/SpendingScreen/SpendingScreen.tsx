import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {BreakdownReport} from '@components/organisms/BreakdownReport';
import {LockedState} from '@components/organisms/LockedState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryLatestSpendingMonth} from '@db/queries/monthBreakdown';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRecordActivity} from '@hooks/useRecordActivity';
import {useSpendingRows} from './useSpendingRows';

const text = strings.insights.spending;

export const SpendingScreen = () => {
  const query = useLiveQuery(queryLatestSpendingMonth);
  const listRows = useSpendingRows();
  useRecordActivity('spendingViewed', Boolean(query.data));
  return (
    <PageScroll>
      <QueryBoundary query={query}>
        {latestMonth =>
          latestMonth ? (
            <BreakdownReport
              type="spending"
              latestMonth={latestMonth}
              listRows={listRows}
              totalLabel={text.total}
              emptyMonthMessage={text.emptyMonth}
            />
          ) : (
            <LockedState step="spending" />
          )
        }
      </QueryBoundary>
    </PageScroll>
  );
};
