import type { LocalDate } from '../calendar/local-date';
import type { Entry } from '../entries/entry';

export type DatedMood = Pick<Entry, 'localDate' | 'mood'>;

export interface DailyMood {
  localDate: LocalDate;
  averageMood: number;
  entryCount: number;
}

/** Returns one item per date that has entries, oldest first. */
export function calculateDailyMoods(entries: readonly DatedMood[]): DailyMood[] {
  const totalsByDate = new Map<LocalDate, { moodSum: number; entryCount: number }>();
  for (const { localDate, mood } of entries) {
    const { moodSum, entryCount } = totalsByDate.get(localDate) ?? { moodSum: 0, entryCount: 0 };
    totalsByDate.set(localDate, { moodSum: moodSum + mood, entryCount: entryCount + 1 });
  }
  return Array.from(totalsByDate, ([localDate, { moodSum, entryCount }]) => ({
    localDate,
    averageMood: moodSum / entryCount,
    entryCount,
  })).sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}

/** Returns the mean of the daily averages, so that every day has equal weight; null for no days. */
export function calculateAverageMood(dailyMoods: readonly DailyMood[]): number | null {
  if (dailyMoods.length === 0) return null;
  return dailyMoods.reduce((sum, day) => sum + day.averageMood, 0) / dailyMoods.length;
}

/** Returns the average of laterDays minus that of earlierDays; null when either is empty. */
export function calculateMoodChange(
  earlierDays: readonly DailyMood[],
  laterDays: readonly DailyMood[],
): number | null {
  const earlierMood = calculateAverageMood(earlierDays);
  const laterMood = calculateAverageMood(laterDays);
  return earlierMood === null || laterMood === null ? null : laterMood - earlierMood;
}
