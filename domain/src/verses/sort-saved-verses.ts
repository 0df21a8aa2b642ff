import { compareRefs } from '../bible/verse-ref';
import type { SavedVerse } from './saved-verse';

export type SavedVerseOrder = 'date' | 'book';

/** 'date' is newest first; 'book' is canonical order, which also breaks a tie between dates. */
export function sortSavedVerses(
  savedVerses: readonly SavedVerse[],
  order: SavedVerseOrder,
): SavedVerse[] {
  return [...savedVerses].sort((first, second) => {
    if (order === 'book' || first.savedAt === second.savedAt)
      return compareRefs(first.ref, second.ref);
    return Date.parse(second.savedAt) - Date.parse(first.savedAt);
  });
}
