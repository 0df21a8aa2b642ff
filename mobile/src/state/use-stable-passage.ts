import { formatRefKey, parseRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { useMemo } from 'react';

/** Returns an object that keeps its identity while passage names the same verses. */
export function useStablePassage(passage: VerseRef): VerseRef {
  const refKey = formatRefKey(passage);
  return useMemo(() => parseRefKey(refKey), [refKey]);
}
