import type { Entry } from '../entries/entry';
import type { SourceEntry } from './import-file';

type Multiset = Map<string, number>;

// Keys contain no instant or ID, so they are equal in every time zone and account.

function getContentKey({ localDate, localTime, tags, text }: SourceEntry): string {
  return `${localDate} ${localTime} ${[...tags].sort().join()} ${text}`;
}

function getMoodAndContentKey(entry: SourceEntry): string {
  return `${entry.mood} ${getContentKey(entry)}`;
}

function createMultiset(keys: readonly string[]): Multiset {
  const multiset: Multiset = new Map();
  for (const key of keys) multiset.set(key, (multiset.get(key) ?? 0) + 1);
  return multiset;
}

/** Returns false when multiset has no occurrence of key left. */
function removeOccurrence(multiset: Multiset, key: string): boolean {
  const count = multiset.get(key) ?? 0;
  if (count > 0) multiset.set(key, count - 1);
  return count > 0;
}

/**
 * Returns the source entries that the journal lacks. Each journal entry cancels at most one source
 * entry, so identical rows of one file are all imported, and only once.
 */
export function removeDuplicates<Source extends SourceEntry>(
  sourceEntries: readonly Source[],
  journalEntries: readonly Entry[],
): Source[] {
  const moodAndContentKeys = createMultiset(journalEntries.map(getMoodAndContentKey));
  const contentKeys = createMultiset(journalEntries.map(getContentKey));

  const unmatchedEntries: Source[] = [];
  for (const entry of sourceEntries) {
    const isExactMatch =
      typeof entry.mood === 'number' &&
      removeOccurrence(moodAndContentKeys, getMoodAndContentKey(entry));
    if (isExactMatch) removeOccurrence(contentKeys, getContentKey(entry));
    else unmatchedEntries.push(entry);
  }
  // A custom mood name matches any mood, since an earlier import may have mapped it to any number.
  return unmatchedEntries.filter(
    (entry) =>
      typeof entry.mood === 'number' || !removeOccurrence(contentKeys, getContentKey(entry)),
  );
}
