import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  compareRefs,
  formatRef,
  formatRefKey,
  hasSharedVerse,
  parseRefKey,
  VerseRefSchema,
} from '../../src/bible/verse-ref';

describe('VerseRefSchema', () => {
  const ref = { book: 'John', chapter: 3, verseStart: 16, verseEnd: 36 };

  it('accepts a range that ends at the last verse', () => {
    expect(v.is(VerseRefSchema, ref)).toBe(true);
  });

  it.each([
    { book: 'Hezekiah' },
    { chapter: 22 },
    { chapter: 0 },
    { verseStart: 0 },
    { verseStart: 1.5 },
    { verseEnd: 37 },
    { verseEnd: 15 },
  ])('rejects %o', (overrides) => {
    expect(v.safeParse(VerseRefSchema, { ...ref, ...overrides }).success).toBe(false);
  });
});

describe('formatRef', () => {
  it.each([
    ['PHP 4:6-7', 'Philippians 4:6-7'],
    ['PSA 23:1', 'Psalm 23:1'],
    ['1PE 5:7-7', '1 Peter 5:7'],
  ])('formats %s as %s', (refKey, expected) => {
    expect(formatRef(parseRefKey(refKey))).toBe(expected);
  });
});

describe('parseRefKey', () => {
  it.each(['PHP 4:6-7', '1PE 5:7'])('is the inverse of formatRefKey for %s', (refKey) => {
    expect(formatRefKey(parseRefKey(refKey))).toBe(refKey);
  });

  it.each([
    ['John 3:16', 'must have the form'],
    ['XYZ 1:1', 'one of the 66 book codes'],
    ['JHN 3:99', 'nonexistent verse'],
  ])('throws for %s', (refKey, expectedMessage) => {
    expect(() => parseRefKey(refKey)).toThrow(expectedMessage);
  });
});

describe('hasSharedVerse', () => {
  it.each([
    ['PHP 4:7-8', true],
    ['PHP 4:6', true],
    ['PHP 4:8', false],
    ['PHP 3:6', false],
    ['COL 4:6', false],
  ])('compares PHP 4:6-7 with %s as %s', (refKey, expected) => {
    expect(hasSharedVerse(parseRefKey('PHP 4:6-7'), parseRefKey(refKey))).toBe(expected);
  });
});

describe('compareRefs', () => {
  it('sorts in canonical order', () => {
    const expected = ['GEN 50:20', 'PSA 9:9', 'PSA 23:1', 'PSA 23:1-3', 'PSA 23:4', 'ACT 1:8'].map(
      parseRefKey,
    );

    expect([...expected].reverse().sort(compareRefs)).toEqual(expected);
  });
});
