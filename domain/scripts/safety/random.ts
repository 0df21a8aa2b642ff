/** Returns a number from 0 up to, but not including, 1. */
export type RandomSource = () => number;

const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** The Park-Miller generator. A fixed seed makes training reproducible. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
