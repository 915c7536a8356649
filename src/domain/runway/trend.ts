import {
  addDays,
  addMonths,
  countDaysBetween,
  findLatestDay,
  MS_PER_DAY,
  type Day,
} from '../calendar/day';
import type {Account} from '../ledger/account';
import type {AccountSeries} from './accountSeries';
import {getRunwayAmount, getRunwayDays, type CurrentRunway} from './countdown';
import {calculateRunway} from './runway';

export const TREND_RANGES = ['halfYear', 'year', 'all'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

export interface TrendPoint {
  date: Day;
  /** Null without enough history; `Infinity` without a positive burn. */
  dayCount: number | null;
  /** The money left, in the home currency. */
  amount: number;
  isProvisional: boolean;
}

export interface TrendChunk {
  firstDay: Day;
  lastDay: Day;
}

const RANGE_MONTH_COUNTS = {halfYear: 6, year: 12};
/** Bounds how long the calculation of one chunk blocks the JavaScript thread. */
const CHUNK_DAY_COUNT = 92;
const OUTLIER_RATIO = 2;

/** Tells whether balances were stated on two different dates. */
export const hasTwoSnapshots = (accounts: readonly Account[]): boolean =>
  new Set(
    accounts.flatMap(account => [account.openingDay, account.lastStatementDay]),
  ).size >= 2;

/** A range never starts before `startDay`, the start of the history. */
export const getTrendStartDay = (
  range: TrendRange,
  startDay: Day,
  today: Day,
): Day =>
  range === 'all'
    ? startDay
    : findLatestDay([startDay, addMonths(today, -RANGE_MONTH_COUNTS[range])])!;

/** Divides the days from `firstDay` to `lastDay` into chunks, the latest first. */
export const listTrendChunks = (firstDay: Day, lastDay: Day): TrendChunk[] => {
  const chunks: TrendChunk[] = [];
  for (
    let day = lastDay;
    day >= firstDay;
    day = addDays(day, -CHUNK_DAY_COUNT)
  ) {
    chunks.push({
      firstDay: findLatestDay([firstDay, addDays(day, 1 - CHUNK_DAY_COUNT)])!,
      lastDay: day,
    });
  }
  return chunks;
};

export const toTrendPoint = (
  runway: CurrentRunway,
  date: Day,
  time: number,
): TrendPoint => ({
  date,
  dayCount: getRunwayDays(runway, time),
  amount: getRunwayAmount(runway, time),
  isProvisional: Boolean(runway.estimate?.provisionalAccountIds.length),
});

/** Returns the runway on `day`, counted down by whole days since the last activity. */
export const calculateTrendPoint = (
  allSeries: readonly AccountSeries[],
  homeCurrency: string,
  day: Day,
): TrendPoint => {
  const runway = calculateRunway(allSeries, homeCurrency, day);
  const estimate = runway.estimate && {...runway.estimate, startedAt: 0};
  return toTrendPoint(
    {...runway, estimate, unratedAccountIds: []},
    day,
    countDaysBetween(estimate?.activityDay ?? day, day) * MS_PER_DAY,
  );
};

/**
 * Before the first updates only logged expenses count as burn, which can inflate
 * the runway tenfold. If it did, returns the first day and the maximum of the
 * points that are not provisional; otherwise null.
 */
export const findSettledExtent = (
  points: readonly TrendPoint[],
): {firstDay: Day; maxDayCount: number} | null => {
  const finitePoints = points.filter(({dayCount}) => Number.isFinite(dayCount));
  const firstIndex = finitePoints.findIndex(point => !point.isProvisional);
  if (firstIndex <= 0) {
    return null;
  }
  const dayCounts = finitePoints.map(({dayCount}) => dayCount!);
  const maxDayCount = Math.max(...dayCounts.slice(firstIndex));
  const hasOutlier = dayCounts.some(
    count => count > maxDayCount * OUTLIER_RATIO,
  );
  return hasOutlier
    ? {firstDay: finitePoints[firstIndex]!.date, maxDayCount}
    : null;
};

/** Inserts consecutive `chunkPoints` into `points`, replacing those of the same dates. */
export const mergeTrendPoints = (
  points: readonly TrendPoint[],
  chunkPoints: readonly TrendPoint[],
): TrendPoint[] => {
  const firstDay = chunkPoints[0]!.date;
  const lastDay = chunkPoints.at(-1)!.date;
  return [
    ...points.filter(({date}) => date < firstDay),
    ...chunkPoints,
    ...points.filter(({date}) => date > lastDay),
  ];
};
