/** `values` must not be empty. */
export const getMedian = (values: readonly number[]): number => {
  // One or two values have the same middle in any order.
  const sorted = values.length > 2 ? new Float64Array(values).sort() : values;
  const middleIndex = (sorted.length - 1) / 2;
  return (
    (sorted[Math.floor(middleIndex)]! + sorted[Math.ceil(middleIndex)]!) / 2
  );
};
