import * as v from 'valibot';
import { BOOK_NAMES, getBook, getBookByUsfm } from './books';

/** A verse or a range within one chapter. `book` is the English name, such as "Psalms". */
export interface VerseRef {
  book: string;
  chapter: number;
  verseStart: number;
  verseEnd: number | null;
}

export type ChapterRef = Pick<VerseRef, 'book' | 'chapter'>;

const REF_KEY_PATTERN = /^(\w{3}) (\d+):(\d+)(?:-(\d+))?$/;

const IntegerSchema = v.custom<number>(Number.isInteger, 'must be an integer');

export const VerseRefSchema: v.GenericSchema<VerseRef> = v.pipe(
  v.object({
    book: v.picklist(BOOK_NAMES, 'must be one of the 66 book names'),
    chapter: IntegerSchema,
    verseStart: IntegerSchema,
    verseEnd: v.nullable(IntegerSchema),
  }),
  v.check((ref) => isExistingRange(ref), 'must name a chapter and verses that exist in the book'),
);

function isExistingRange(ref: VerseRef): boolean {
  const verseCount = getBook(ref.book).verseCounts[ref.chapter - 1] ?? 0;
  const lastVerse = getLastVerse(ref);
  return ref.verseStart >= 1 && ref.verseStart <= lastVerse && lastVerse <= verseCount;
}

export function getLastVerse(ref: VerseRef): number {
  return ref.verseEnd ?? ref.verseStart;
}

export function countVerses(ref: VerseRef): number {
  return getLastVerse(ref) - ref.verseStart + 1;
}

export function hasSharedVerse(first: VerseRef, second: VerseRef): boolean {
  return (
    first.book === second.book &&
    first.chapter === second.chapter &&
    first.verseStart <= getLastVerse(second) &&
    second.verseStart <= getLastVerse(first)
  );
}

/** Comparator for canonical order. */
export function compareRefs(first: VerseRef, second: VerseRef): number {
  return (
    getBook(first.book).order - getBook(second.book).order ||
    first.chapter - second.chapter ||
    first.verseStart - second.verseStart ||
    getLastVerse(first) - getLastVerse(second)
  );
}

function formatVerseRange(ref: VerseRef): string {
  return countVerses(ref) === 1 ? `${ref.verseStart}` : `${ref.verseStart}-${getLastVerse(ref)}`;
}

/** Returns "John 3", or "Psalm 23" for a chapter of Psalms. */
export function formatChapter({ book, chapter }: ChapterRef): string {
  return `${book === 'Psalms' ? 'Psalm' : book} ${chapter}`;
}

/** Returns the display form, such as "Philippians 4:6-7". */
export function formatRef(ref: VerseRef): string {
  return `${formatChapter(ref)}:${formatVerseRange(ref)}`;
}

/** Returns the identifier used in storage keys and data files, such as "PHP 4:6-7". */
export function formatRefKey(ref: VerseRef): string {
  return `${getBook(ref.book).usfm} ${ref.chapter}:${formatVerseRange(ref)}`;
}

/** Inverse of formatRefKey. Throws when refKey is malformed or names a nonexistent verse. */
export function parseRefKey(refKey: string): VerseRef {
  const [, usfm, chapter, verseStart, verseEnd] = REF_KEY_PATTERN.exec(refKey) ?? [];
  if (!usfm) throw new Error(`refKey must have the form "PHP 4:6-7", received "${refKey}"`);
  const ref = {
    book: getBookByUsfm(usfm).name,
    chapter: Number(chapter),
    verseStart: Number(verseStart),
    verseEnd: verseEnd ? Number(verseEnd) : null,
  };
  if (!isExistingRange(ref)) throw new Error(`refKey "${refKey}" names a nonexistent verse`);
  return ref;
}
