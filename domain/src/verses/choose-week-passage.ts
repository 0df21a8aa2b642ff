import type { VerseRef } from '../bible/verse-ref';
import type { LocalDate } from '../calendar/local-date';
import type { Reflection } from '../entries/entry';
import { chooseDailyPassage } from '../passages/choose-daily-passage';
import { createPassageFilter } from '../passages/denylist';
import { summarizeWeek } from './summarize-week';

/** Returns the matcher's daily verse, which also passes the denylist of text beyond the summary. */
export function chooseWeekPassage(
  entriesNewestFirst: readonly Reflection[],
  localDate: LocalDate,
  recentRefs: readonly VerseRef[],
): VerseRef {
  const ref = chooseDailyPassage(summarizeWeek(entriesNewestFirst), localDate, recentRefs);
  if (entriesNewestFirst.length === 0) return ref;

  const wholeWeek = mergeEntries(entriesNewestFirst);
  const isAllowed = createPassageFilter(wholeWeek);
  return isAllowed(ref) ? ref : chooseDailyPassage(wholeWeek, localDate, recentRefs);
}

/** Retains every input of the denylist: the lowest mood, all tags and all text. */
export function mergeEntries(entries: readonly Reflection[]): Reflection {
  return {
    mood: Math.min(...entries.map((entry) => entry.mood)),
    tags: [...new Set(entries.flatMap((entry) => entry.tags))],
    text: entries.map((entry) => entry.text).join('\n\n'),
  };
}
