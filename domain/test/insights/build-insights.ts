import { addDays } from '../../src/calendar/local-date';
import {
  calculateInsights,
  type InsightsEntry,
  type InsightsRange,
} from '../../src/insights/calculate-insights';

/** A Saturday. */
export const TODAY = '2027-01-09';

/** Returns one entry per mood, on consecutive dates that end today. */
export function buildDailyEntries(moods: number[]): InsightsEntry[] {
  return moods.map((mood, index) => ({
    localDate: addDays(TODAY, index + 1 - moods.length),
    mood,
    tags: [],
  }));
}

export function buildInsights(entries: InsightsEntry[], days: InsightsRange = 7) {
  const entryDates = new Set(entries.map((entry) => entry.localDate));
  return calculateInsights({ days, today: TODAY, entries, entryDates });
}
