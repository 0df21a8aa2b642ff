const INDEX_BIT_COUNT = 18;
/** 2^32 divided by the golden ratio, the usual constant of multiplicative hashing. */
const MULTIPLIER = 0x9e3779b1 | 0;
/** Hashes keep 30 bits, which JavaScript engines store without allocating. */
const DISCARDED_BIT_COUNT = 2;

/** A model has this many weights. Features that hash to the same index share one. */
export const WEIGHT_COUNT = 2 ** INDEX_BIT_COUNT;

const { imul } = Math;

export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = imul(hash ^ text.charCodeAt(index), MULTIPLIER) >>> DISCARDED_BIT_COUNT;
  }
  return hash;
}

/** Returns the weight index of the feature that consists of the given hashes, in that order. */
export function hashFeature(first: number, second: number, third: number): number {
  const pairHash = imul(imul(first, MULTIPLIER) ^ second, MULTIPLIER);
  return imul(pairHash ^ third, MULTIPLIER) >>> (32 - INDEX_BIT_COUNT);
}
