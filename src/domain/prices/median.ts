/** `values` must not be empty. */
export const getMedian = (values: readonly number[]): number => {
  // One or two values have the same middle in any order.
  const sortedValues =
    values.length > 2 ? new Float64Array(values).sort() : values;
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)]! +
      sortedValues[Math.ceil(middleIndex)]!) /
    2
  );
};
