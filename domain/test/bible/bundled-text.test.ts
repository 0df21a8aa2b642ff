import { describe, expect, it } from 'vitest';
import { BOOKS } from '../../src/bible/books';
import { getChapterVerses, getPassageText } from '../../src/bible/bundled-text';
import {
  isBundledTranslation,
  TRANSLATIONS,
  type BundledTranslation,
} from '../../src/bible/translations';
import { parseRefKey } from '../../src/bible/verse-ref';

const verseCounts = BOOKS.flatMap((book) => book.verseCounts);

function listChapters(translation: BundledTranslation) {
  return BOOKS.flatMap((book) =>
    book.verseCounts.map((_, index) =>
      getChapterVerses({ book: book.name, chapter: index + 1 }, translation),
    ),
  );
}

describe('BOOKS', () => {
  it('has the totals of the KJV', () => {
    expect({
      bookCount: BOOKS.length,
      chapterCount: verseCounts.length,
      verseCount: verseCounts.reduce((sum, count) => sum + count),
    }).toEqual({ bookCount: 66, chapterCount: 1189, verseCount: 31_102 });
  });
});

describe('isBundledTranslation', () => {
  it('is true only for the public-domain translations', () => {
    expect(TRANSLATIONS.filter(isBundledTranslation)).toEqual(['KJV', 'WEB']);
  });
});

describe('getChapterVerses', () => {
  it.each(['KJV', 'WEB'] as const)('matches the verse count of every %s chapter', (translation) => {
    expect(listChapters(translation).map((verses) => verses.length)).toEqual(verseCounts);
  });

  it('has text for every KJV verse', () => {
    expect(listChapters('KJV').flat()).not.toContain('');
  });

  it('throws for a nonexistent chapter', () => {
    expect(() => getChapterVerses({ book: 'Jude', chapter: 2 }, 'KJV')).toThrow(
      'chapter 2 does not exist in Jude',
    );
  });
});

describe('getPassageText', () => {
  it('joins the verses of a range', () => {
    expect(getPassageText(parseRefKey('1TH 5:16-17'), 'KJV')).toBe(
      'Rejoice evermore. Pray without ceasing.',
    );
  });

  it('returns an empty string for a verse that the translation omits', () => {
    expect(getPassageText(parseRefKey('ACT 8:37'), 'WEB')).toBe('');
  });
});
