import { describe, expect, it } from 'vitest';
import { getMoodLabel } from '../../src/entries/mood';

describe('getMoodLabel', () => {
  it.each([
    [1, 'In the depths'],
    [5.4, 'Okay'],
    [5.5, 'Steady'],
    [10, 'Overflowing'],
  ])('labels %d as %s', (mood, expected) => {
    expect(getMoodLabel(mood)).toBe(expected);
  });

  it('throws for a mood outside the scale', () => {
    expect(() => getMoodLabel(11)).toThrow('mood must be from 1 to 10, received 11');
  });
});
