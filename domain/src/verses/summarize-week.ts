import { addDays, type LocalDate } from '../calendar/local-date';
import { countTags } from '../entries/count-tags';
import type { EmotionTag } from '../entries/emotion-tags';
import { MAX_ENTRY_TEXT_LENGTH, MAX_TAG_COUNT, type Reflection } from '../entries/entry';

const WEEK_DAY_COUNT = 7;

/** The verse of localDate uses the entries dated from this date through localDate. */
export function getWeekStartDate(localDate: LocalDate): LocalDate {
  return addDays(localDate, -WEEK_DAY_COUNT);
}

/** Returns the latest mood, the five most frequent tags and up to 5,000 characters of text. */
export function summarizeWeek(entriesNewestFirst: readonly Reflection[]): Reflection | null {
  const [latestEntry] = entriesNewestFirst;
  if (!latestEntry) return null;
  return {
    mood: latestEntry.mood,
    tags: listMostFrequentTags(entriesNewestFirst),
    text: joinTexts(entriesNewestFirst),
  };
}

/** The sort is stable, so of two equally frequent tags the more recently used one comes first. */
function listMostFrequentTags(entries: readonly Reflection[]): EmotionTag[] {
  return [...countTags(entries)]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_TAG_COUNT)
    .map(([tag]) => tag);
}

function joinTexts(entries: readonly Reflection[]): string {
  const joinedText = entries
    .map((entry) => entry.text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
  // Slicing by code point keeps surrogate pairs intact.
  return Array.from(joinedText).slice(0, MAX_ENTRY_TEXT_LENGTH).join('');
}
