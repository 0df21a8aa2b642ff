import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { chooseWeekPassage, mergeEntries } from '@faith-journal/domain/verses/choose-week-passage';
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
  const modelRef = await requestModelRef(dependencies, input);
  return modelRef ?? chooseWeekPassage(input.weekEntries, input.localDate, input.recentRefs);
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
