import { BOOKS, getBook } from './books';
import type { ChapterRef } from './verse-ref';

/** Crosses into the previous book. Returns null for Genesis 1. */
export function getPreviousChapter({ book, chapter }: ChapterRef): ChapterRef | null {
  if (chapter > 1) return { book, chapter: chapter - 1 };
  const previousBook = BOOKS[BOOKS.indexOf(getBook(book)) - 1];
  if (!previousBook) return null;
  return { book: previousBook.name, chapter: previousBook.verseCounts.length };
}

/** Crosses into the next book. Returns null for Revelation 22. */
export function getNextChapter({ book, chapter }: ChapterRef): ChapterRef | null {
  if (chapter < getBook(book).verseCounts.length) return { book, chapter: chapter + 1 };
  const nextBook = BOOKS[BOOKS.indexOf(getBook(book)) + 1];
  if (!nextBook) return null;
  return { book: nextBook.name, chapter: 1 };
}
