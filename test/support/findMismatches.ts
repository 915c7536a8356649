const getTolerance = (keys, expected) => {
  if (keys[0] === 'balances') {
    return 1e-9;
  }
  // A daylight saving change moves the countdown by an hour.
  if (keys[0] === 'runwayDays') {
    return 0.05;
  }
  const isHighPrecision = ['annualChange', 'quantity'].includes(keys.at(-1));
  return (isHighPrecision ? 1e-6 : 0.006) + Math.abs(expected) * 1e-6;
};

const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const haveEqualLength = (expected, actual) =>
  Array.isArray(expected) &&
  Array.isArray(actual) &&
  expected.length === actual.length;

/** Lists where `actual` differs from the keys that `expected` specifies. */
export const findMismatches = (expected, actual, keys = []) => {
  if (isRecord(expected) || haveEqualLength(expected, actual)) {
    return Object.keys(expected).flatMap(key =>
      findMismatches(expected[key], actual?.[key], [...keys, key]),
    );
  }
  const isMatch =
    Number.isFinite(expected) && Number.isFinite(actual)
      ? Math.abs(expected - actual) <= getTolerance(keys, expected)
      : JSON.stringify(expected) === JSON.stringify(actual);
  return isMatch ? [] : [{path: keys.join('.'), expected, actual}];
};
