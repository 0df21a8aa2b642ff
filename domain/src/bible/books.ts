import books from '../../data/books.json';

export interface Book {
  /** Canonical position, from 1 (Genesis) to 66 (Revelation). */
  order: number;
  usfm: string;
  osis: string;
  name: string;
  testament: string;
  /** Verse count of each chapter, in KJV numbering. */
  verseCounts: number[];
}

export const BOOKS: readonly Book[] = books;
export const BOOK_NAMES: readonly string[] = BOOKS.map((book) => book.name);

const booksByName = new Map(BOOKS.map((book) => [book.name, book]));
const booksByUsfm = new Map(BOOKS.map((book) => [book.usfm, book]));

export function getBook(name: string): Book {
  const book = booksByName.get(name);
  if (!book) throw new Error(`name must be one of the 66 book names, received "${name}"`);
  return book;
}

export function getBookByUsfm(usfm: string): Book {
  const book = booksByUsfm.get(usfm);
  if (!book) throw new Error(`usfm must be one of the 66 book codes, received "${usfm}"`);
  return book;
}
