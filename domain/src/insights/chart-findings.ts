import { getMonthName, getWeekdayName } from '../calendar/format-date';
import { formatCount } from '../text/format-count';
import type { Insights } from './calculate-insights';
import { calculateMoodChange, type DailyMood } from './daily-moods';
import type { YearGridRow } from './year-grid';

/** A finding compares only groups of at least this many days. */
const MIN_PATTERN_DAY_COUNT = 3;
/** Averages that differ by less than one step of the mood scale count as equal. */
const MIN_MOOD_DIFFERENCE = 1;
const MAX_STEADY_MOOD_SPREAD = 2;

interface DayGroup {
  name: string;
  averageMood: number | null;
  dayCount: number;
}

interface GroupComparison {
  highestName: string;
  lowestName: string;
  moodDifference: number;
}

/** Returns "5.8". */
export function formatAverageMood(averageMood: number): string {
  return averageMood.toFixed(1);
}

/** Returns "up 0.6", "down 1.2", or "steady" when the change rounds to 0.0. */
export function formatMoodChange(moodChange: number): string {
  const magnitude = formatAverageMood(Math.abs(moodChange));
  if (Number(magnitude) === 0) return 'steady';
  return `${moodChange > 0 ? 'up' : 'down'} ${magnitude}`;
}

/** Returns null when fewer than two groups have enough days. */
function compareDayGroups(groups: readonly DayGroup[]): GroupComparison | null {
  const [highest, ...others] = groups
    .flatMap(({ name, averageMood, dayCount }) =>
      averageMood !== null && dayCount >= MIN_PATTERN_DAY_COUNT ? { name, averageMood } : [],
    )
    .sort((first, second) => second.averageMood - first.averageMood);
  const lowest = others.at(-1);
  if (!highest || !lowest) return null;
  return {
    highestName: highest.name,
    lowestName: lowest.name,
    moodDifference: highest.averageMood - lowest.averageMood,
  };
}

/** Drops the lowest and the highest day, so that one outlier cannot produce a trend. */
function trimOutliers(dailyMoods: readonly DailyMood[]): DailyMood[] {
  return [...dailyMoods]
    .sort((first, second) => first.averageMood - second.averageMood)
    .slice(1, -1);
}

export function describeDailyMoods({ dailyMoods, days }: Insights): string {
  const halfDayCount = Math.floor(dailyMoods.length / 2);
  const trend = calculateMoodChange(
    trimOutliers(dailyMoods.slice(0, halfDayCount)),
    trimOutliers(dailyMoods.slice(halfDayCount)),
  );
  if (trend === null) return `You checked in on ${dailyMoods.length} of the last ${days} days.`;
  if (trend >= MIN_MOOD_DIFFERENCE) return `Your mood has lifted over the last ${days} days.`;
  if (trend <= -MIN_MOOD_DIFFERENCE) return 'This period has felt heavier toward its end.';

  const moods = dailyMoods.map((day) => day.averageMood);
  return Math.max(...moods) - Math.min(...moods) <= MAX_STEADY_MOOD_SPREAD
    ? `Your mood has stayed much the same over the last ${days} days.`
    : `Your mood has had its ups and downs over the last ${days} days.`;
}

export function describeTopTags({ topTags, dailyMoods }: Insights): string {
  const [first, second, third] = topTags;
  if (!first) return 'Name a feeling when you check in, and it will show here.';
  if (dailyMoods.length < MIN_PATTERN_DAY_COUNT || first.entryCount < MIN_PATTERN_DAY_COUNT) {
    return 'These are the feelings you have named so far.';
  }
  if (third?.entryCount === first.entryCount) return 'You named several feelings equally often.';
  return second?.entryCount === first.entryCount
    ? `You were most often ${first.tag} and ${second.tag}, in ${first.entryCount} check-ins each.`
    : `You were most often ${first.tag}, in ${first.entryCount} check-ins.`;
}

export function describeWeekdayMoods({ weekdayMoods }: Insights): string {
  const comparison = compareDayGroups(
    weekdayMoods.map((group) => ({ ...group, name: `${getWeekdayName(group.weekday)}s` })),
  );
  if (!comparison) return 'It takes a few weeks of check-ins to see a weekly pattern.';
  return comparison.moodDifference < MIN_MOOD_DIFFERENCE
    ? 'No day of the week stands out so far.'
    : `${comparison.highestName} tend to feel lightest, and ${comparison.lowestName} heaviest.`;
}

export function describeYearGrid(rows: readonly YearGridRow[]): string {
  const dayCount = rows.reduce((sum, row) => sum + row.dayCount, 0);
  if (dayCount === 0) return 'There are no check-ins in these twelve months.';

  const summary = `You checked in on ${formatCount(dayCount, 'day')}`;
  const comparison = compareDayGroups(
    rows.map((row) => ({ ...row, name: getMonthName(row.month) })),
  );
  return comparison && comparison.moodDifference >= MIN_MOOD_DIFFERENCE
    ? `${summary}, and ${comparison.highestName} was your brightest month.`
    : `${summary} in these twelve months.`;
}
