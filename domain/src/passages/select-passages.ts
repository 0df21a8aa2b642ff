import { hasSharedVerse, parseRefKey, type VerseRef } from '../bible/verse-ref';

interface SelectionOptions {
  count: number;
  /** Newest first. */
  recentRefs: readonly VerseRef[];
  isAllowed?: (ref: VerseRef) => boolean;
}

/**
 * Returns the first `count` allowed passages of refKeys that share no verse with recentRefs. When
 * there are too few, the least recently used ones make up the count.
 */
export function selectPassages(
  refKeys: readonly string[],
  { count, recentRefs, isAllowed = () => true }: SelectionOptions,
): VerseRef[] {
  const unusedRefs: VerseRef[] = [];
  const usedRefs: { ref: VerseRef; recentIndex: number }[] = [];

  for (const refKey of refKeys) {
    if (unusedRefs.length === count) break;
    const ref = parseRefKey(refKey);
    if (!isAllowed(ref)) continue;
    const recentIndex = recentRefs.findIndex((recentRef) => hasSharedVerse(recentRef, ref));
    if (recentIndex === -1) unusedRefs.push(ref);
    else usedRefs.push({ ref, recentIndex });
  }

  usedRefs.sort((first, second) => second.recentIndex - first.recentIndex);
  return [...unusedRefs, ...usedRefs.map(({ ref }) => ref)].slice(0, count);
}
