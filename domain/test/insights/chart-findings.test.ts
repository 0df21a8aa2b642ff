import { describe, expect, it } from 'vitest';
import type { EmotionTag } from '../../src/entries/emotion-tags';
import {
  describeDailyMoods,
  describeTopTags,
  describeWeekdayMoods,
  describeYearGrid,
  formatMoodChange,
} from '../../src/insights/chart-findings';
import { buildYearGrid, getYearRange } from '../../src/insights/year-grid';
import { buildEntry } from '../build-entry';
import { buildDailyEntries, buildInsights, TODAY } from './build-insights';

describe('describeDailyMoods', () => {
  it.each([
    [[2, 9], 'You checked in on 2 of the last 7 days.'],
    [[2, 3, 7, 8, 9], 'You checked in on 5 of the last 7 days.'],
    [[2, 3, 4, 6, 7, 8], 'Your mood has lifted over the last 7 days.'],
    [[8, 7, 6, 4, 3, 2], 'This period has felt heavier toward its end.'],
    [[5, 6, 5, 5, 6, 5], 'Your mood has stayed much the same over the last 7 days.'],
    [[5, 5, 5, 5, 5, 10], 'Your mood has had its ups and downs over the last 7 days.'],
  ])('describes %j as "%s"', (moods, expected) => {
    expect(describeDailyMoods(buildInsights(buildDailyEntries(moods)))).toBe(expected);
  });
});

describe('describeTopTags', () => {
  it.each<[EmotionTag[], string]>([
    [[], 'Name a feeling when you check in, and it will show here.'],
    [['grateful'], 'You were most often grateful, in 3 check-ins.'],
    [['grateful', 'tired'], 'You were most often grateful and tired, in 3 check-ins each.'],
    [['grateful', 'tired', 'sad'], 'You named several feelings equally often.'],
  ])('describes three days of %j as "%s"', (tags, expected) => {
    const entries = buildDailyEntries([5, 5, 5]).map((entry) => ({ ...entry, tags }));

    expect(describeTopTags(buildInsights(entries))).toBe(expected);
  });

  it('claims no pattern from many entries on one day', () => {
    const insights = buildInsights(Array(5).fill(buildEntry({ tags: ['sad'] })));

    expect(describeTopTags(insights)).toBe('These are the feelings you have named so far.');
  });
});

describe('describeWeekdayMoods', () => {
  it.each([
    [3, [9, 5, 5, 2, 5, 5, 5], 'Sundays tend to feel lightest, and Wednesdays heaviest.'],
    [2, [9, 5, 5, 2, 5, 5, 5], 'It takes a few weeks of check-ins to see a weekly pattern.'],
    [3, [5, 5, 5, 5, 5, 5, 5], 'No day of the week stands out so far.'],
  ])('describes %i weeks of %j as "%s"', (weekCount, weekMoods, expected) => {
    const entries = buildDailyEntries(Array(weekCount).fill(weekMoods).flat());

    expect(describeWeekdayMoods(buildInsights(entries, 30))).toBe(expected);
  });
});

describe('describeYearGrid', () => {
  it.each([
    ['no entries', [], 'There are no check-ins in these twelve months.'],
    ['one day', [5], 'You checked in on 1 day in these twelve months.'],
    [
      'two high days',
      [9, 9, ...Array(9).fill(5)],
      'You checked in on 11 days in these twelve months.',
    ],
    [
      'three high days',
      [9, 9, 9, ...Array(9).fill(5)],
      'You checked in on 12 days, and December was your brightest month.',
    ],
  ])('describes a year with %s', (_, moods, expected) => {
    const rows = buildYearGrid(buildDailyEntries(moods), getYearRange(TODAY, 0));

    expect(describeYearGrid(rows)).toBe(expected);
  });
});

describe('formatMoodChange', () => {
  it.each([
    [0.62, 'up 0.6'],
    [-1, 'down 1.0'],
    [-0.04, 'steady'],
  ])('formats %d as %s', (moodChange, expected) => {
    expect(formatMoodChange(moodChange)).toBe(expected);
  });
});
