import {useMemo} from 'react';
import type {TimeSeries} from '@components/organisms/TimeChart';
import type {Day} from '@domain/calendar/day';
import {downsamplePoints, splitIntoSegments} from '@domain/charts/timePoints';
import {formatMoney} from '@domain/money/formatMoney';
import {convertToLens} from '@domain/runway/lens';
import {
  findSettledExtent,
  toTrendPoint,
  type TrendPoint,
} from '@domain/runway/trend';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';
import {formatRunwayDays} from '@utils/formatDays';

/** Each bucket keeps two points, so a range of up to a year keeps nearly every day. */
const MAX_BUCKET_COUNT = 186;
const TICK_INTERVAL_MS = 10_000;

export type TrendLine = ReturnType<typeof useTrendLine>;

/** Returns the line in the active lens. Today's point is the headline's figure. */
export const useTrendLine = (
  pastPoints: readonly TrendPoint[],
  startDay: Day,
) => {
  const {context, decimalMark, lens, toHomeMoney} = useLens();
  const today = useAppStore(state => state.today);
  const now = useNow(TICK_INTERVAL_MS);

  return useMemo(() => {
    const currency = lens === 'days' ? undefined : lens;
    const lensRate = convertToLens(
      toHomeMoney(1),
      lens,
      context.converter,
    ).amount;
    const trendPoints = [
      ...pastPoints.filter(({date}) => date >= startDay && date < today),
      toTrendPoint(context.runway, today, now),
    ];
    const bucketSize = Math.ceil(trendPoints.length / MAX_BUCKET_COUNT);
    const segments = splitIntoSegments(trendPoints, ({amount, dayCount}) =>
      currency ? amount * lensRate : dayCount,
    );
    const series: TimeSeries[] = [
      {
        key: 'runway',
        tint: 'green',
        segments: segments.map(segment =>
          downsamplePoints(segment, bucketSize),
        ),
        hasArea: true,
      },
    ];
    const hasGap = (dayCount: number | null) =>
      !currency && trendPoints.some(point => point.dayCount === dayCount);
    const extent = currency ? null : findSettledExtent(trendPoints);
    return {
      series,
      maxValue: extent?.maxDayCount,
      currency,
      /** The points that the change and the summary describe. */
      points: segments
        .flat()
        .filter(({date}) => date >= (extent?.firstDay ?? startDay)),
      hasHistoryGap: hasGap(null),
      hasInfiniteGap: hasGap(Infinity),
      formatValue: (value: number) =>
        currency
          ? formatMoney({amount: value, currency}, decimalMark)
          : formatRunwayDays(value, decimalMark),
    };
  }, [
    context,
    decimalMark,
    lens,
    now,
    pastPoints,
    startDay,
    today,
    toHomeMoney,
  ]);
};
