import { describe, expect, it } from 'vitest';
import { getNextChapter, getPreviousChapter } from '../../src/bible/adjacent-chapters';

const CONSECUTIVE_CHAPTERS = [
  [
    { book: 'John', chapter: 3 },
    { book: 'John', chapter: 4 },
  ],
  [
    { book: 'Malachi', chapter: 4 },
    { book: 'Matthew', chapter: 1 },
  ],
  [
    { book: '3 John', chapter: 1 },
    { book: 'Jude', chapter: 1 },
  ],
] as const;

describe('getNextChapter', () => {
  it.each(CONSECUTIVE_CHAPTERS)('follows %j with %j', (first, second) => {
    expect(getNextChapter(first)).toEqual(second);
  });

  it('returns null for Revelation 22', () => {
    expect(getNextChapter({ book: 'Revelation', chapter: 22 })).toBeNull();
  });
});

describe('getPreviousChapter', () => {
  it.each(CONSECUTIVE_CHAPTERS)('returns %j for %j', (first, second) => {
    expect(getPreviousChapter(second)).toEqual(first);
  });

  it('returns null for Genesis 1', () => {
    expect(getPreviousChapter({ book: 'Genesis', chapter: 1 })).toBeNull();
  });
});
