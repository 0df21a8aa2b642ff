import { describe, expect, it } from 'vitest';
import { getInsightsStartDate } from '../../src/insights/calculate-insights';
import { buildEntry } from '../build-entry';
import { buildDailyEntries, buildInsights, TODAY } from './build-insights';

describe('calculateInsights', () => {
  const unevenEntries = [
    buildEntry({ localDate: TODAY, mood: 9 }),
    buildEntry({ localDate: '2027-01-05', mood: 2 }),
    buildEntry({ localDate: TODAY, mood: 7 }),
  ];

  it('averages moods 2, 4, 6, 8 on four days to 5', () => {
    expect(buildInsights(buildDailyEntries([2, 4, 6, 8])).averageMood).toBe(5);
  });

  it('returns one average per date with entries, oldest first', () => {
    expect(buildInsights(unevenEntries).dailyMoods).toEqual([
      { localDate: '2027-01-05', averageMood: 2, entryCount: 1 },
      { localDate: TODAY, averageMood: 8, entryCount: 2 },
    ]);
  });

  it('gives each day equal weight in the average', () => {
    expect(buildInsights(unevenEntries).averageMood).toBe(5);
  });

  it.each([
    ['2027-01-02', 0],
    ['2027-01-03', 1],
    ['2027-01-09', 1],
    ['2027-01-10', 0],
  ])('counts an entry on %s as %i in the 7-day range', (localDate, expectedCount) => {
    expect(buildInsights([buildEntry({ localDate })]).entryCount).toBe(expectedCount);
  });

  it.each([
    [2, false],
    [3, true],
  ])('with %i entries, sets hasEnoughEntries to %s', (entryCount, expected) => {
    expect(buildInsights(Array(entryCount).fill(buildEntry())).hasEnoughEntries).toBe(expected);
  });

  it('compares the average with the preceding period only', () => {
    const entries = buildDailyEntries([10, ...Array(7).fill(4), ...Array(7).fill(6)]);

    expect(buildInsights(entries).moodChange).toBe(2);
  });

  it('has no mood change when the preceding period is empty', () => {
    expect(buildInsights(unevenEntries).moodChange).toBeNull();
  });

  it('counts a streak that is longer than the range', () => {
    expect(buildInsights(buildDailyEntries(Array(40).fill(5))).streak).toBe(40);
  });

  it('lists the five most frequent tags', () => {
    const entries = [
      buildEntry({ tags: ['sad', 'tired', 'hopeful', 'joyful', 'grateful'] }),
      buildEntry({ tags: ['sad', 'hurt'] }),
    ];

    expect(buildInsights(entries).topTags).toEqual([
      { tag: 'sad', entryCount: 2 },
      { tag: 'grateful', entryCount: 1 },
      { tag: 'joyful', entryCount: 1 },
      { tag: 'hopeful', entryCount: 1 },
      { tag: 'tired', entryCount: 1 },
    ]);
  });

  it('averages the daily averages of each weekday', () => {
    const entries = [...unevenEntries, buildEntry({ localDate: '2027-01-02', mood: 4 })];

    expect(buildInsights(entries, 30).weekdayMoods[6]).toEqual({
      weekday: 6,
      averageMood: 6,
      dayCount: 2,
    });
  });

  it('survives JSON serialization for an empty journal', () => {
    const insights = buildInsights([]);

    expect(JSON.parse(JSON.stringify(insights))).toStrictEqual(insights);
  });
});

describe('getInsightsStartDate', () => {
  it('returns the first date of the preceding period', () => {
    expect(getInsightsStartDate(7, TODAY)).toBe('2026-12-27');
  });
});
