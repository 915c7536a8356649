import {MS_PER_DAY} from '../calendar/day';
import type {Runway, RunwayEstimate} from './runway';

export interface Countdown extends RunwayEstimate {
  /** When `dayCount` starts to fall, in epoch milliseconds. */
  startedAt: number;
}

export interface CurrentRunway extends Runway {
  estimate: Countdown | null;
  /** Accounts left out because their currency has no rate. */
  unratedAccountIds: string[];
}

const countElapsedDays = ({startedAt}: Countdown, now: number) =>
  Math.max(0, now - startedAt) / MS_PER_DAY;

export const getRemainingDays = (countdown: Countdown, now: number): number =>
  Math.max(0, countdown.dayCount - countElapsedDays(countdown, now));

export const getRemainingAmount = (countdown: Countdown, now: number): number =>
  Math.max(
    0,
    countdown.availableAmount -
      Math.max(0, countdown.burnPerDay) * countElapsedDays(countdown, now),
  );

/** Returns the days left at `now`: null without enough history, or `Infinity`. */
export const getRunwayDays = (
  {estimate}: CurrentRunway,
  now: number,
): number | null => estimate && getRemainingDays(estimate, now);

/** Returns the money left at `now`, in the home currency. */
export const getRunwayAmount = (runway: CurrentRunway, now: number): number =>
  runway.estimate
    ? getRemainingAmount(runway.estimate, now)
    : runway.liquidAmount - runway.debtDueAmount;

const MAX_DATED_DAY_COUNT = 36_525;

/** Returns null if the money lasts over a century, where a date means nothing. */
export const getRunOutTime = ({
  startedAt,
  dayCount,
}: Countdown): number | null =>
  dayCount > MAX_DATED_DAY_COUNT ? null : startedAt + dayCount * MS_PER_DAY;
