import { getBook } from './books';
import { KJV_BOOK_LOADERS } from './kjv-book-loaders';
import type { BundledTranslation } from './translations';
import { getLastVerse, type ChapterRef, type VerseRef } from './verse-ref';
import { WEB_BOOK_LOADERS } from './web-book-loaders';

const BOOK_LOADERS = { KJV: KJV_BOOK_LOADERS, WEB: WEB_BOOK_LOADERS };

/** Returns the chapter's verses in order. A verse that the translation omits is an empty string. */
export function getChapterVerses(
  { book, chapter }: ChapterRef,
  translation: BundledTranslation,
): readonly string[] {
  const verses = BOOK_LOADERS[translation][getBook(book).usfm]?.()[chapter - 1];
  if (!verses) throw new Error(`chapter ${chapter} does not exist in ${book}`);
  return verses;
}

/** Returns an empty string when the translation omits every verse of ref. */
export function getPassageText(ref: VerseRef, translation: BundledTranslation): string {
  return getChapterVerses(ref, translation)
    .slice(ref.verseStart - 1, getLastVerse(ref))
    .filter((verse) => verse !== '')
    .join(' ');
}
