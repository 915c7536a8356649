import type {Day} from '../calendar/day';
import type {Cadence} from '../settings/settings';
import {getPeriodIndex, toPeriodRanges, type PeriodRange} from './period';

export const PERIODS_PER_FREEZE = 4;
export const MAX_FREEZE_COUNT = 3;

export interface Streak {
  cadence: Cadence;
  current: number;
  best: number;
  freezeCount: number;
  /** Kept periods toward the next freeze, below `PERIODS_PER_FREEZE`. */
  freezeProgress: number;
  /** The period that holds today. */
  runningIndex: number;
  isRunningPeriodKept: boolean;
  keptRanges: PeriodRange[];
  frozenRanges: PeriodRange[];
}

const includesPeriod = (ranges: readonly PeriodRange[], periodIndex: number) =>
  ranges.some(
    ({firstIndex, lastIndex}) =>
      firstIndex <= periodIndex && periodIndex <= lastIndex,
  );

/** `keptDayIndexes` must be ascending. Days after the running period are ignored. */
export const calculateStreak = (
  keptDayIndexes: readonly number[],
  cadence: Cadence,
  today: Day,
  maxFreezeCount = MAX_FREEZE_COUNT,
): Streak => {
  const runningIndex = getPeriodIndex(today, cadence);
  const keptRanges = toPeriodRanges(keptDayIndexes, cadence).filter(
    ({firstIndex}) => firstIndex <= runningIndex,
  );
  const frozenRanges: PeriodRange[] = [];
  let current = 0;
  let best = 0;
  let freezeCount = 0;
  let freezeProgress = 0;

  keptRanges.forEach((range, rangeIndex) => {
    const lastIndex = Math.min(range.lastIndex, runningIndex);
    const keptCount = lastIndex - range.firstIndex + 1;
    current += keptCount;
    best = Math.max(best, current);
    freezeCount = Math.min(
      maxFreezeCount,
      freezeCount + Math.floor(keptCount / PERIODS_PER_FREEZE),
    );

    // Only a completed period can count as missed.
    const nextIndex = keptRanges[rangeIndex + 1]?.firstIndex ?? runningIndex;
    const skippedCount = Math.max(0, nextIndex - lastIndex - 1);
    const frozenCount = Math.min(skippedCount, freezeCount);
    freezeProgress = skippedCount === 0 ? keptCount % PERIODS_PER_FREEZE : 0;
    freezeCount -= frozenCount;
    if (frozenCount > 0) {
      frozenRanges.push({
        firstIndex: lastIndex + 1,
        lastIndex: lastIndex + frozenCount,
      });
    }
    if (skippedCount > frozenCount) {
      current = 0;
    }
  });

  return {
    cadence,
    current,
    best,
    freezeCount,
    freezeProgress,
    runningIndex,
    isRunningPeriodKept: includesPeriod(keptRanges.slice(-1), runningIndex),
    keptRanges,
    frozenRanges,
  };
};

/** Returns the weekly streak of saved receipts, which has no freezes. */
export const calculateScanStreak = (
  savedDayIndexes: readonly number[],
  today: Day,
): Streak => calculateStreak(savedDayIndexes, 'week', today, 0);

/** `outside` is before the first kept period, or in the future. */
export type PeriodStatus = 'kept' | 'frozen' | 'missed' | 'running' | 'outside';

export const getPeriodStatus = (
  {keptRanges, frozenRanges, runningIndex}: Streak,
  periodIndex: number,
): PeriodStatus => {
  const firstIndex = keptRanges[0]?.firstIndex ?? runningIndex;
  if (periodIndex < firstIndex || periodIndex > runningIndex) {
    return 'outside';
  }
  if (includesPeriod(keptRanges, periodIndex)) {
    return 'kept';
  }
  if (periodIndex === runningIndex) {
    return 'running';
  }
  return includesPeriod(frozenRanges, periodIndex) ? 'frozen' : 'missed';
};
