import { setImmediate } from 'node:timers/promises';
import { BOOKS, type Book } from '@faith-journal/domain/bible/books';
import { getChapterVerses, getPassageText } from '@faith-journal/domain/bible/bundled-text';
import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { COMMON_WORDS, PRAYER_ENDINGS } from './ordinary-wording';

// Shorter sequences, such as "on the other side of the", also occur in ordinary speech.
const QUOTED_SEQUENCE_WORD_COUNT = 7;
const MIN_QUOTED_CLAUSE_WORD_COUNT = 5;
const MIN_UNQUOTED_CLAUSE_WORD_COUNT = 8;

const QUOTATION_PATTERN = /["“][^"“”\n]*["”]?|(?<!\w)['‘].*?['’](?!\w)/g;
const CLAUSE_SEPARATOR_PATTERN = /[.?!;:\n]/;

/** One normalized string a book, 4 MB in total. An n-gram index would take over ten times that. */
const searchTextsByBook = new Map<Book, string>();

/** True when text repeats KJV wording that is neither part of ref nor ordinary speech. */
export async function detectOtherQuotation(text: string, ref: VerseRef): Promise<boolean> {
  const allowedTexts = [getPassageText(ref, 'KJV'), ...PRAYER_ENDINGS]
    .map(splitWords)
    .map(joinWords);
  const phrases = listPhrases(text).filter(
    (phrase) => !allowedTexts.some((allowedText) => allowedText.includes(phrase)),
  );
  if (phrases.length === 0) return false;

  // Phrases hold only letters and spaces, so they need no escaping.
  const phrasePattern = new RegExp(phrases.join('|'));
  for (const book of BOOKS) {
    if (phrasePattern.test(getSearchText(book))) return true;
    // Yields to the event loop, so that a request waits for one book at most.
    await setImmediate();
  }
  return false;
}

function listPhrases(text: string): string[] {
  const quotations = text.match(QUOTATION_PATTERN) ?? [];
  return [
    ...listClauses(text, MIN_UNQUOTED_CLAUSE_WORD_COUNT),
    ...quotations
      .flatMap((quotation) => listClauses(quotation, MIN_QUOTED_CLAUSE_WORD_COUNT))
      .filter(hasUncommonWord),
    ...quotations.flatMap((quotation) => listSequences(quotation, QUOTED_SEQUENCE_WORD_COUNT)),
  ].map(joinWords);
}

/** A short clause of common words, such as "I will go with you", matches the KJV by chance. */
function hasUncommonWord(words: readonly string[]): boolean {
  return words.some((word) => !COMMON_WORDS.has(word));
}

function listClauses(text: string, minWordCount: number): string[][] {
  return text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(splitWords)
    .filter((words) => words.length >= minWordCount);
}

function listSequences(text: string, wordCount: number): string[][] {
  const words = splitWords(text);
  return words
    .map((_, index) => words.slice(index, index + wordCount))
    .filter((sequence) => sequence.length === wordCount);
}

function getSearchText(book: Book): string {
  let searchText = searchTextsByBook.get(book);
  if (searchText === undefined) {
    const verses = book.verseCounts.flatMap((_, index) =>
      getChapterVerses({ book: book.name, chapter: index + 1 }, 'KJV'),
    );
    searchText = joinWords(splitWords(verses.join(' ')));
    searchTextsByBook.set(book, searchText);
  }
  return searchText;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** The surrounding spaces make a substring search match whole words only. */
function joinWords(words: readonly string[]): string {
  return ` ${words.join(' ')} `;
}
