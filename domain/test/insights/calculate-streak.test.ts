import { afterEach, describe, expect, it, vi } from 'vitest';
import { calculateStreak } from '../../src/insights/calculate-streak';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('calculateStreak', () => {
  it.each([
    ['no entries', [], 0],
    ['entries through today', ['2027-01-08', '2027-01-09'], 2],
    ['entries through yesterday', ['2027-01-07', '2027-01-08'], 2],
    ['entries that ended two days ago', ['2027-01-06', '2027-01-07'], 0],
    ['a gap before today', ['2027-01-07', '2027-01-09'], 1],
  ])('counts the consecutive days for %s', (_, dates, expected) => {
    expect(calculateStreak(new Set(dates), '2027-01-09')).toBe(expected);
  });

  it.each([
    ['2027-03-14', '2027-03-13', '2027-03-15'],
    ['2027-11-07', '2027-11-06', '2027-11-08'],
  ])('continues across the daylight saving change on %s', (changeDate, previousDate, today) => {
    vi.stubEnv('TZ', 'America/Chicago');

    expect(calculateStreak(new Set([previousDate, changeDate, today]), today)).toBe(3);
  });
});
