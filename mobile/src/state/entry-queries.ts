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
import { getEntryCreatedAt } from '../storage/entry-key';
import { sliceKeyRange } from '../storage/sorted-keys';

// The query scans every key. An index is immutable, so its result is valid while the index lives.
const lastCreationQueryByIndex = new WeakMap<
  EntryIndex,
  { minCreatedAt: string; entries: Entry[] }
>();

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

/** Most recently created first. */
export function listEntriesCreatedSince(index: EntryIndex, minCreatedAt: string): readonly Entry[] {
  const lastQuery = lastCreationQueryByIndex.get(index);
  if (lastQuery?.minCreatedAt === minCreatedAt) return lastQuery.entries;

  const entryKeys = index.entryKeys.filter((key) => getEntryCreatedAt(key) >= minCreatedAt);
  const entries = listEntries(index, entryKeys).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  lastCreationQueryByIndex.set(index, { minCreatedAt, entries });
  return entries;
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
