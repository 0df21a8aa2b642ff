import { hasSharedVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import {
  calculateInsights,
  getInsightsStartDate,
  type Insights,
  type InsightsRange,
} from '@faith-journal/domain/insights/calculate-insights';
import type { EntryIndex } from '../storage/entry-index';
import { sliceKeyRange } from '../storage/sorted-keys';

export function listEntries(index: EntryIndex, entryKeys: readonly string[]): Entry[] {
  return entryKeys.map(index.getEntry).filter((entry) => entry !== undefined);
}

export function listRecentEntries(index: EntryIndex, entryCount: number): Entry[] {
  return listEntries(index, index.entryKeys.slice(0, entryCount));
}

/** Newest first. Both dates are inclusive. */
export function listEntriesInRange(
  index: EntryIndex,
  startDate: LocalDate,
  endDate: LocalDate,
): Entry[] {
  return listEntries(index, sliceKeyRange(index.entryKeys, startDate, endDate));
}

export function filterEntriesByVerse(entries: readonly Entry[], ref: VerseRef): Entry[] {
  return entries.filter((entry) =>
    entry.recommendations.some((recommendation) => hasSharedVerse(recommendation.ref, ref)),
  );
}

export function calculateLocalInsights(
  index: EntryIndex,
  days: InsightsRange,
  today: LocalDate,
): Insights {
  const entries = listEntriesInRange(index, getInsightsStartDate(days, today), today);
  return calculateInsights({ days, today, entries, entryDates: index.entryDates });
}
