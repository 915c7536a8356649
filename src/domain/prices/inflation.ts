import {sumBy} from '../collections';
import {DAYS_PER_YEAR} from './period';
import type {Trend} from './trend';

export interface WeightedTrend {
  productId: number;
  trend: Trend;
  weight: number;
}

export interface Contribution {
  productId: number;
  trend: Trend;
  /** This product's part of the annual change. */
  contribution: number;
}

const MAX_DISTANCE_FROM_MEDIAN = 0.5;
/** Lets a sum of floats that is exactly half in decimal count as half. */
const HALF_WITH_TOLERANCE = 0.5 - 1e-12;

const getWeightedMedianChange = (
  products: readonly WeightedTrend[],
  totalWeight: number,
) => {
  const sortedProducts = [...products].sort(
    (left, right) => left.trend.annualChange - right.trend.annualChange,
  );
  let cumulativeWeight = 0;
  const medianProduct = sortedProducts.find(({weight}) => {
    cumulativeWeight += weight;
    return cumulativeWeight >= totalWeight * HALF_WITH_TOLERANCE;
  });
  return medianProduct!.trend.annualChange;
};

/**
 * Bounds an early trend around `medianChange`, because compounding a
 * short-lived discount over a year gives an extreme rate.
 */
const clampEarlyTrend = (trend: Trend, medianChange: number): Trend => {
  const distance = trend.annualChange - medianChange;
  if (!trend.isEarly || Math.abs(distance) <= MAX_DISTANCE_FROM_MEDIAN) {
    return trend;
  }
  const {isEarly, observedDayCount} = trend;
  const annualChange =
    medianChange + Math.sign(distance) * MAX_DISTANCE_FROM_MEDIAN;
  // An extreme median must not inflate what was really observed.
  const impliedChange =
    (1 + annualChange) ** (observedDayCount / DAYS_PER_YEAR) - 1;
  const observedChange =
    Math.abs(impliedChange) < Math.abs(trend.observedChange)
      ? impliedChange
      : trend.observedChange;
  return {annualChange, isEarly, observedChange, observedDayCount};
};

export const calculateInflation = (
  products: readonly WeightedTrend[],
): {trend: Trend | null; contributions: Contribution[]} => {
  if (products.length === 0) {
    return {trend: null, contributions: []};
  }
  const totalWeight = sumBy(products, product => product.weight);
  const medianChange = getWeightedMedianChange(products, totalWeight);
  const contributions: Contribution[] = [];
  let longSeriesShare = 0;
  let observedChange = 0;
  let observedDayCount = 0;
  for (const {productId, trend, weight} of products) {
    const share = weight / totalWeight;
    const clampedTrend = clampEarlyTrend(trend, medianChange);
    const contribution = share * clampedTrend.annualChange;
    contributions.push({productId, trend, contribution});
    longSeriesShare += trend.isEarly ? 0 : share;
    observedChange += share * clampedTrend.observedChange;
    observedDayCount += share * trend.observedDayCount;
  }
  return {
    trend: {
      annualChange: sumBy(contributions, product => product.contribution),
      isEarly: longSeriesShare < HALF_WITH_TOLERANCE,
      observedChange,
      observedDayCount: Math.round(observedDayCount),
    },
    contributions,
  };
};
