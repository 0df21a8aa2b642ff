import { describe, expect, it } from 'vitest';
import { formatCount } from '../../src/text/format-count';

describe('formatCount', () => {
  it.each([
    [0, '0 entries'],
    [1, '1 entry'],
    [6246, '6,246 entries'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expected);
  });
});
