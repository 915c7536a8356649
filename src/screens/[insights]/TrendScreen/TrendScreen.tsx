import {useState} from 'react';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {LockedState} from '@components/organisms/LockedState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {
  getTrendStartDay,
  hasTwoSnapshots,
  TREND_RANGES,
  type TrendRange,
} from '@domain/runway/trend';
import {useAppStore} from '@hooks/useAppStore';
import {ArithmeticRows} from './partials/ArithmeticRows';
import {TrendCard} from './partials/TrendCard';
import {usePastTrendPoints} from './usePastTrendPoints';

const text = strings.insights.trend;
const RANGE_OPTIONS = TREND_RANGES.map(value => ({
  value,
  label: text.ranges[value],
}));

const UnlockedTrend = () => {
  const [range, setRange] = useState<TrendRange>('halfYear');
  const startDay = useAppStore(({runway, today}) =>
    getTrendStartDay(range, runway.startDay ?? today, today),
  );
  const query = usePastTrendPoints(startDay);
  return (
    <QueryBoundary query={query}>
      {pastPoints => (
        <>
          <TrendCard
            pastPoints={pastPoints}
            startDay={startDay}
            rangePicker={
              <ChipGroup
                label={text.rangeGroup}
                options={RANGE_OPTIONS}
                value={range}
                onChange={setRange}
              />
            }
          />
          <ArithmeticRows />
        </>
      )}
    </QueryBoundary>
  );
};

export const TrendScreen = () => {
  const isUnlocked = useAppStore(({accounts}) => hasTwoSnapshots(accounts));
  return (
    <PageScroll>
      {isUnlocked ? <UnlockedTrend /> : <LockedState step="trend" />}
    </PageScroll>
  );
};
