// Each `sortedKeys` parameter in this module is in descending order.

/** Bounds the argument count of the concat call in applyKeyChanges. */
const MAX_MERGED_KEY_COUNT = 1000;

export function sortKeys(keys: Iterable<string>): string[] {
  return [...keys].sort().reverse();
}

/** Binary search for the index of the first key that is less than or equal to bound. */
function findKeyIndex(sortedKeys: readonly string[], bound: string): number {
  let startIndex = 0;
  let endIndex = sortedKeys.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if ((sortedKeys[middleIndex] ?? '') > bound) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Returns the keys that extend a prefix from minPrefix to maxPrefix, both inclusive. */
export function sliceKeyRange(
  sortedKeys: readonly string[],
  minPrefix: string,
  maxPrefix: string,
): string[] {
  return sortedKeys.slice(
    findKeyIndex(sortedKeys, `${maxPrefix}\uffff`),
    findKeyIndex(sortedKeys, minPrefix),
  );
}

/** Returns a sorted copy with each key that maps to true, and without each that maps to false. */
export function applyKeyChanges(
  sortedKeys: readonly string[],
  presenceByKey: ReadonlyMap<string, boolean>,
): string[] {
  if (presenceByKey.size > MAX_MERGED_KEY_COUNT) {
    const allKeys = sortKeys(new Set([...sortedKeys, ...presenceByKey.keys()]));
    return allKeys.filter((key) => presenceByKey.get(key) !== false);
  }
  const segments: string[][] = [];
  let startIndex = 0;
  for (const key of sortKeys(presenceByKey.keys())) {
    const keyIndex = findKeyIndex(sortedKeys, key);
    segments.push(sortedKeys.slice(startIndex, keyIndex), presenceByKey.get(key) ? [key] : []);
    startIndex = sortedKeys[keyIndex] === key ? keyIndex + 1 : keyIndex;
  }
  // concat copies whole segments; flat visits each element.
  return new Array<string>().concat(...segments, sortedKeys.slice(startIndex));
}
