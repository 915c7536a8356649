import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {TimeChart} from '@components/organisms/TimeChart';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Day} from '@domain/calendar/day';
import type {TrendPoint} from '@domain/runway/trend';
import {useAppStore} from '@hooks/useAppStore';
import {useRecordActivity} from '@hooks/useRecordActivity';
import {formatDay} from '@utils/formatDate';
import {useTrendLine, type TrendLine} from '../useTrendLine';
import {EmptyTrend} from './EmptyTrend';
import {TrendChange} from './TrendChange';

interface TrendCardProps {
  pastPoints: readonly TrendPoint[];
  startDay: Day;
  rangePicker: ReactNode;
}

const text = strings.insights.trend;

const summarizeLine = ({points, formatValue}: TrendLine, today: Day) => {
  const values = points.map(({value}) => value);
  return text.summary({
    firstDate: formatDay(points[0]!.date, today),
    firstValue: formatValue(values[0]!),
    lastDate: formatDay(points.at(-1)!.date, today),
    lastValue: formatValue(values.at(-1)!),
    lowestValue: formatValue(Math.min(...values)),
    highestValue: formatValue(Math.max(...values)),
  });
};

const describeOmissions = (line: TrendLine) => {
  const isClipped = line.maxValue !== undefined;
  return [
    isClipped && text.clipped,
    line.hasHistoryGap && !isClipped && text.historyGap,
    line.hasInfiniteGap && text.infiniteGap,
  ]
    .filter(Boolean)
    .join(' ');
};

export const TrendCard = ({
  pastPoints,
  startDay,
  rangePicker,
}: TrendCardProps) => {
  const today = useAppStore(state => state.today);
  const line = useTrendLine(pastPoints, startDay);
  const hasPoints = line.points.length > 0;
  const isLoaded = (pastPoints[0]?.date ?? today) <= startDay;
  const footnote = describeOmissions(line);
  useRecordActivity('trendViewed', hasPoints);
  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headline}>
          {hasPoints ? (
            <TrendChange line={line} today={today} />
          ) : (
            <AppText role="heading" variant="heading">
              {isLoaded ? text.emptyTitle : strings.common.loading}
            </AppText>
          )}
        </View>
        {(hasPoints || line.hasInfiniteGap) && rangePicker}
      </View>
      {hasPoints ? (
        <TimeChart
          series={line.series}
          currency={line.currency}
          startDay={startDay}
          endDay={today}
          maxValue={line.maxValue}
          summary={summarizeLine(line, today)}
          formatValue={line.formatValue}
        />
      ) : (
        isLoaded && <EmptyTrend isInfinite={line.hasInfiniteGap} />
      )}
      {hasPoints && footnote !== '' && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  headline: {flexGrow: 1, flexBasis: 130},
});
