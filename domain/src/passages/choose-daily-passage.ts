import { formatRefKey, type VerseRef } from '../bible/verse-ref';
import { DAY_MS, type LocalDate } from '../calendar/local-date';
import type { Reflection } from '../entries/entry';
import { GENERAL_PASSAGES } from './catalog';
import { matchPassages } from './match-passages';
import { selectPassages } from './select-passages';

function rotateByDate(refKeys: readonly string[], localDate: LocalDate): string[] {
  const startIndex = (Date.parse(localDate) / DAY_MS) % refKeys.length;
  return [...refKeys.slice(startIndex), ...refKeys.slice(0, startIndex)];
}

/**
 * Returns one of the matcher's passages, or general encouragement when reflection is null. The
 * choice varies with localDate, so an unchanged week does not show one verse every day.
 */
export function chooseDailyPassage(
  reflection: Reflection | null,
  localDate: LocalDate,
  recentRefs: readonly VerseRef[],
): VerseRef {
  const refKeys = reflection
    ? matchPassages(reflection, recentRefs).map(({ ref }) => formatRefKey(ref))
    : GENERAL_PASSAGES;
  const [ref] = selectPassages(rotateByDate(refKeys, localDate), { count: 1, recentRefs });
  if (!ref) throw new Error(`the catalog has no passage for localDate ${localDate}`);
  return ref;
}
