import type { EmotionTag } from './emotion-tags';
import type { Entry } from './entry';

/** Returns the number of entries with each tag, in order of first occurrence. */
export function countTags(entries: readonly Pick<Entry, 'tags'>[]): Map<EmotionTag, number> {
  const countsByTag = new Map<EmotionTag, number>();
  for (const entry of entries) {
    for (const tag of entry.tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return countsByTag;
}
