import { compareRefs, formatRefKey } from '../bible/verse-ref';
import type { LocalDate } from '../calendar/local-date';
import { selectByDate } from '../calendar/select-by-date';
import type { Entry } from '../entries/entry';
import { getMoodValence } from '../entries/mood-valence';
import type { SavedVerse } from '../verses/saved-verse';

/**
 * Returns a saved verse that was recommended for a low-mood entry, or null when there is none.
 * The choice changes daily and does not depend on the order of either list.
 */
export function chooseHardDayVerse(
  savedVerses: readonly SavedVerse[],
  entries: readonly Pick<Entry, 'mood' | 'recommendations'>[],
  today: LocalDate,
): SavedVerse | null {
  const lowMoodRefKeys = new Set(
    entries
      .filter((entry) => getMoodValence(entry.mood) === 'negative')
      .flatMap((entry) => entry.recommendations.map(({ ref }) => formatRefKey(ref))),
  );
  const candidates = savedVerses
    .filter(({ ref }) => lowMoodRefKeys.has(formatRefKey(ref)))
    .sort((first, second) => compareRefs(first.ref, second.ref));
  return candidates.length > 0 ? selectByDate(candidates, today) : null;
}
