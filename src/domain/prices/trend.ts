import {fromDayIndex} from '../calendar/day';
import type {TimePoint} from '../charts/timePoints';
import {DAYS_PER_YEAR} from './period';

/** The least-squares line of log price on day, for one product in one shop. */
export interface SeriesFit {
  productId: number;
  shopId: string | null;
  slope: number;
  /** The days from the first price to the last. */
  dayCount: number;
  quantity: number;
  firstDayIndex: number;
  /** The line's value on the first day. */
  firstLogPrice: number;
}

export interface Trend {
  /** 0.05 is 5%. */
  annualChange: number;
  isEarly: boolean;
  /** The change within `observedDayCount`, which leads an early figure. */
  observedChange: number;
  observedDayCount: number;
}

const MIN_LONG_SERIES_DAYS = 180;
const MIN_EARLY_ANNUAL_CHANGE = -0.995;
const MAX_EARLY_ANNUAL_CHANGE = 1;
/** Keeps `Math.expm1`, and sums of its results, finite. */
const MAX_EXPONENT = 600;
const CURVE_STEP_COUNT = 12;

/** Averages the slopes of one product's series by quantity. */
export const calculateTrend = (fits: readonly SeriesFit[]): Trend | null => {
  if (fits.length === 0) {
    return null;
  }
  const longFits = fits.filter(fit => fit.dayCount >= MIN_LONG_SERIES_DAYS);
  const isEarly = longFits.length === 0;
  let quantitySum = 0;
  let slopeSum = 0;
  let logChangeSum = 0;
  let dayCountSum = 0;
  for (const {quantity, slope, dayCount} of isEarly ? fits : longFits) {
    quantitySum += quantity;
    slopeSum += quantity * slope;
    logChangeSum += quantity * slope * dayCount;
    dayCountSum += quantity * dayCount;
  }
  const exponent = (slopeSum / quantitySum) * DAYS_PER_YEAR;
  return {
    annualChange: Math.expm1(Math.min(exponent, MAX_EXPONENT)),
    isEarly,
    observedChange: Math.expm1(logChangeSum / quantitySum),
    observedDayCount: Math.round(dayCountSum / quantitySum),
  };
};

export const getLeadingChange = (trend: Trend): number =>
  trend.isEarly ? trend.observedChange : trend.annualChange;

/**
 * `annualChange` cannot be below −100%, so a value that rounds to −100% is
 * implausible.
 */
export const hasPlausibleAnnualChange = ({annualChange}: Trend): boolean =>
  annualChange <= MAX_EARLY_ANNUAL_CHANGE &&
  annualChange > MIN_EARLY_ANNUAL_CHANGE;

/** Returns points along the fitted line, which curves on a linear price axis. */
export const sampleFittedPrices = (fit: SeriesFit): TimePoint[] => {
  const stepCount = Math.min(CURVE_STEP_COUNT, fit.dayCount);
  return Array.from({length: stepCount + 1}, (_, stepIndex) => {
    const dayOffset = Math.round((stepIndex * fit.dayCount) / stepCount);
    return {
      date: fromDayIndex(fit.firstDayIndex + dayOffset),
      value: Math.exp(fit.firstLogPrice + fit.slope * dayOffset),
    };
  });
};
