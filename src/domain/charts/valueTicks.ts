const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
/** Keeps a nearly flat series flat, instead of magnifying its noise. */
const MIN_RELATIVE_SPAN = 0.05;

/**
 * Returns at least two ascending round values that enclose `minValue` and
 * `maxValue`. They are integers: whole days, or minor units of money.
 */
export const listValueTicks = (
  minValue: number,
  maxValue: number,
): number[] => {
  const minSpan = Math.max(1, Math.abs(maxValue) * MIN_RELATIVE_SPAN);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  const low = Math.max(minValue - padding, minValue < 0 ? -Infinity : 0);
  const high = maxValue + padding;

  const minStep = Math.max(1, (high - low) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    candidate => candidate >= minStep,
  )!;
  const firstIndex = Math.floor(low / step);
  return Array.from(
    {length: Math.ceil(high / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
};
