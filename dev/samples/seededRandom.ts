const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface SeededRandom {
  /** Returns a number in (0, 1). */
  nextFraction(): number;
  /** Returns an integer in [minimum, maximum). */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The MINSTD generator, so that generated data is the same on every run. */
export const createSeededRandom = (seed: number): SeededRandom => {
  let state = seed;
  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum));
  return {
    nextFraction,
    nextInteger,
    pickItem: items => items[nextInteger(0, items.length)]!,
  };
};
