import { addDays, getWeekday, type LocalDate } from '../calendar/local-date';
import { listWeekdays } from '../calendar/month-calendar';
import { countTags } from '../entries/count-tags';
import { EMOTION_TAGS, type EmotionTag } from '../entries/emotion-tags';
import type { Entry } from '../entries/entry';
import { calculateStreak } from './calculate-streak';
import {
  calculateAverageMood,
  calculateDailyMoods,
  calculateMoodChange,
  type DailyMood,
} from './daily-moods';

export const INSIGHTS_RANGES = [7, 30, 90] as const;
/** Length of a range in days, including today. */
export type InsightsRange = (typeof INSIGHTS_RANGES)[number];

const MIN_ENTRY_COUNT = 3;
const TOP_TAG_COUNT = 5;

export type InsightsEntry = Pick<Entry, 'localDate' | 'mood' | 'tags'>;

export interface InsightsInput {
  days: InsightsRange;
  today: LocalDate;
  /** In any order. Only those from getInsightsStartDate through today are read. */
  entries: readonly InsightsEntry[];
  /** Every date of the journal that has an entry, since a streak can be longer than the range. */
  entryDates: ReadonlySet<LocalDate>;
}

export interface TagCount {
  tag: EmotionTag;
  entryCount: number;
}

export interface WeekdayMood {
  /** 0 for Sunday through 6 for Saturday. */
  weekday: number;
  /** Null when dayCount is 0. */
  averageMood: number | null;
  dayCount: number;
}

/** JSON-serializable. Averages are not rounded. */
export interface Insights {
  days: InsightsRange;
  startDate: LocalDate;
  endDate: LocalDate;
  entryCount: number;
  /** False under 3 entries, where the screen shows a message instead of the charts. */
  hasEnoughEntries: boolean;
  /** Oldest first. Dates without entries are omitted. */
  dailyMoods: DailyMood[];
  /** Mean of the daily averages. Null when the range has no entries. */
  averageMood: number | null;
  /** Difference from the preceding period of equal length. Null when either has no entries. */
  moodChange: number | null;
  streak: number;
  /** At most 5, most frequent first. Ties follow the order of EMOTION_TAGS. */
  topTags: TagCount[];
  /** Seven items, indexed by weekday. */
  weekdayMoods: WeekdayMood[];
}

/** Returns the first date of the period before the range: the oldest that calculateInsights reads. */
export function getInsightsStartDate(days: InsightsRange, today: LocalDate): LocalDate {
  return addDays(today, 1 - 2 * days);
}

function countTopTags(entries: readonly InsightsEntry[]): TagCount[] {
  const countsByTag = countTags(entries);
  return EMOTION_TAGS.map((tag) => ({ tag, entryCount: countsByTag.get(tag) ?? 0 }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((first, second) => second.entryCount - first.entryCount)
    .slice(0, TOP_TAG_COUNT);
}

function calculateWeekdayMoods(dailyMoods: readonly DailyMood[]): WeekdayMood[] {
  const daysByWeekday = listWeekdays(0).map((): DailyMood[] => []);
  for (const day of dailyMoods) daysByWeekday[getWeekday(day.localDate)]?.push(day);
  return daysByWeekday.map((days, weekday) => ({
    weekday,
    averageMood: calculateAverageMood(days),
    dayCount: days.length,
  }));
}

export function calculateInsights({ days, today, entries, entryDates }: InsightsInput): Insights {
  const startDate = addDays(today, 1 - days);
  const previousStartDate = getInsightsStartDate(days, today);
  const rangeEntries = entries.filter(
    ({ localDate }) => localDate >= startDate && localDate <= today,
  );
  const previousEntries = entries.filter(
    ({ localDate }) => localDate >= previousStartDate && localDate < startDate,
  );
  const dailyMoods = calculateDailyMoods(rangeEntries);
  return {
    days,
    startDate,
    endDate: today,
    entryCount: rangeEntries.length,
    hasEnoughEntries: rangeEntries.length >= MIN_ENTRY_COUNT,
    dailyMoods,
    averageMood: calculateAverageMood(dailyMoods),
    moodChange: calculateMoodChange(calculateDailyMoods(previousEntries), dailyMoods),
    streak: calculateStreak(entryDates, today),
    topTags: countTopTags(rangeEntries),
    weekdayMoods: calculateWeekdayMoods(dailyMoods),
  };
}
