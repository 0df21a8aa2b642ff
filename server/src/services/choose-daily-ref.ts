import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry, Reflection } from '@faith-journal/domain/entries/entry';
import { chooseDailyPassage } from '@faith-journal/domain/passages/choose-daily-passage';
import { createPassageFilter } from '@faith-journal/domain/passages/denylist';
import { summarizeWeek } from '@faith-journal/domain/verses/summarize-week';
import { createModelCaller } from './model-caller';
import { requestPassages } from './request-passages';
import type { ServerDependencies } from './server-dependencies';

interface DailyVerseInput {
  userId: string;
  localDate: LocalDate;
  /** Newest first, including entries that are not eligible for the model. */
  weekEntries: readonly Entry[];
  recentRefs: readonly VerseRef[];
}

/** Returns the model's passage or, when the model is skipped or fails, the matcher's. */
export async function chooseDailyRef(
  dependencies: ServerDependencies,
  input: DailyVerseInput,
): Promise<VerseRef> {
  return (await requestModelRef(dependencies, input)) ?? chooseMatcherRef(input);
}

async function requestModelRef(
  dependencies: ServerDependencies,
  { userId, weekEntries, recentRefs }: DailyVerseInput,
): Promise<VerseRef | undefined> {
  const eligibleEntries = weekEntries.filter((entry) => entry.isModelEligible);
  const reflection = summarizeWeek(eligibleEntries);
  if (!reflection) return undefined;

  const passages = await requestPassages(createModelCaller(dependencies, userId, eligibleEntries), {
    reflection,
    denylistReflection: mergeEntries(weekEntries),
    recentRefs,
    passageCount: 1,
  });
  return passages?.[0]?.ref;
}

function chooseMatcherRef({ localDate, weekEntries, recentRefs }: DailyVerseInput): VerseRef {
  const ref = chooseDailyPassage(summarizeWeek(weekEntries), localDate, recentRefs);
  if (weekEntries.length === 0) return ref;

  const wholeWeek = mergeEntries(weekEntries);
  const isAllowed = createPassageFilter(wholeWeek);
  return isAllowed(ref) ? ref : chooseDailyPassage(wholeWeek, localDate, recentRefs);
}

/** Unlike summarizeWeek, keeps all that the denylist depends on: the lowest mood, all tags and text. */
function mergeEntries(entries: readonly Entry[]): Reflection {
  return {
    mood: Math.min(...entries.map((entry) => entry.mood)),
    tags: [...new Set(entries.flatMap((entry) => entry.tags))],
    text: entries.map((entry) => entry.text).join('\n\n'),
  };
}
