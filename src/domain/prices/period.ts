import {addDays, type Day} from '../calendar/day';
import {MIN_DAY} from '../limits';

export const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

export const DAYS_PER_YEAR = 365;
const PERIOD_DAY_COUNTS = {month: 30, quarter: 91, year: DAYS_PER_YEAR};

/** Periods count back from `today`, so that none is empty on the 1st of January. */
export const getPeriodStartDay = (period: Period, today: Day): Day =>
  period === 'all' ? MIN_DAY : addDays(today, -PERIOD_DAY_COUNTS[period]);
