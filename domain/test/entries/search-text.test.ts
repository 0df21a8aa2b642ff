import { describe, expect, it } from 'vitest';
import { normalizeSearchText, parseSearchQuery } from '../../src/entries/search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['Thank You, LORD', 'thank you, lord'],
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['Straße', 'strasse'],
    ['SØREN', 'soren'],
    ['İstanbul', 'istanbul'],
    ['Θεός', 'θεοσ'],
    ['שָׁלוֹם', 'שלום'],
    ['🙏 平安', '🙏 平安'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each(["can't", 'can’t', 'can‘t', 'can´t', 'canʼt'])('ignores the apostrophe in %s', (text) => {
    expect(normalizeSearchText(text)).toBe('cant');
  });
});

describe('parseSearchQuery', () => {
  it('returns one normalized term per word', () => {
    expect(parseSearchQuery(' Ruth’s\u00a0 “CAFÉ” ')).toEqual(['ruths', 'cafe']);
  });

  it('returns no terms for a blank query', () => {
    expect(parseSearchQuery('  ')).toEqual([]);
  });
});
