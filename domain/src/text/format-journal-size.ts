import { formatCount } from './format-count';

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** Returns "3 entries and 1 saved verse", without the part whose count is 0. */
export function formatJournalSize(entryCount: number, savedVerseCount: number): string {
  const entries = formatEntryCount(entryCount);
  const savedVerses = formatCount(savedVerseCount, 'saved verse');
  if (savedVerseCount === 0) return entries;
  return entryCount === 0 ? savedVerses : `${entries} and ${savedVerses}`;
}
