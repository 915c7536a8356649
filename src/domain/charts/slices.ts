import {sumBy} from '../collections';

/**
 * `slices` run clockwise from the top. `x` and `y` are offsets from the centre,
 * with `y` increasing downward.
 */
export const findSliceAt = <Slice extends {amount: number}>(
  slices: readonly Slice[],
  x: number,
  y: number,
): Slice | undefined => {
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let remainingAmount = turnFraction * sumBy(slices, ({amount}) => amount);
  return slices.find(({amount}) => {
    remainingAmount -= amount;
    return remainingAmount < 0;
  });
};
