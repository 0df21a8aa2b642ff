import { describe, expect, it } from 'vitest';
import { calculateSettingIndex, getSettingLabel } from '../../src/verses/story-settings';

describe('calculateSettingIndex', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-01-15', 14],
    ['2027-01-16', 0],
    ['2026-12-31', 14],
  ])('maps %s to %i for an account created on 2027-01-01', (date, expected) => {
    expect(calculateSettingIndex('2027-01-01', date)).toBe(expected);
  });
});

describe('getSettingLabel', () => {
  it('has 15 distinct labels', () => {
    const labels = Array.from({ length: 15 }, (_, index) => getSettingLabel(index));

    expect(new Set(labels).size).toBe(15);
  });

  it('throws for index 15', () => {
    expect(() => getSettingLabel(15)).toThrow('settingIndex must be from 0 to 14, received 15');
  });
});
