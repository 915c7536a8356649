import {useState} from 'react';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {queryMonthBreakdown} from '@db/queries/monthBreakdown';
import {toMonth, type Month} from '@domain/calendar/day';
import type {MonthBreakdown} from '@domain/reports/monthBreakdown';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useReportCurrency} from '@hooks/useReportCurrency';
import {assignDistinctTints, type BreakdownRow} from './breakdownRows';
import {
  BreakdownFigures,
  type BreakdownTexts,
} from './partials/BreakdownFigures';
import {MonthStepper} from './partials/MonthStepper';

interface BreakdownReportProps extends BreakdownTexts {
  type: 'spending' | 'income';
  /** The latest month with rows, shown until the user steps to another. */
  latestMonth: Month;
  listRows(breakdown: MonthBreakdown): BreakdownRow[];
}

/** One month at a time, as a donut over its rows. */
export const BreakdownReport = ({
  type,
  latestMonth,
  listRows,
  ...texts
}: BreakdownReportProps) => {
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const month = selectedMonth ?? latestMonth;
  const {currency, lensConverter} = useReportCurrency();
  const {hasPrevious, hasNext} = useAppStore(({accounts, today}) => ({
    hasPrevious: accounts.some(({openingDay}) => toMonth(openingDay) < month),
    hasNext: month < toMonth(today) || month < latestMonth,
  }));
  const query = useLiveQuery(
    queryMonthBreakdown,
    month,
    currency,
    lensConverter,
  );
  return (
    <QueryBoundary query={query}>
      {breakdown => (
        <BreakdownFigures
          {...texts}
          rows={assignDistinctTints(listRows(breakdown))}
          currency={breakdown.currency}
          hasConversions={breakdown.hasConversions}
          unratedCurrencies={breakdown.unratedCurrencies[type]}
          header={
            <MonthStepper
              month={month}
              hasPrevious={hasPrevious}
              hasNext={hasNext}
              onChange={setSelectedMonth}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};
