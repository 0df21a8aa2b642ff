import { DAY_MS } from '../calendar/local-date';
import { getBook } from './books';
import type { LicensedText } from './licensed-text';
import { countVerses } from './verse-ref';

const CACHE_LIFETIME_MS = 14 * DAY_MS;
const MAX_VERSE_COUNT_PER_TRANSLATION = 499;

type CachedText = Pick<LicensedText, 'ref' | 'translation' | 'fetchedAt'>;

export function isTextExpired({ fetchedAt }: Pick<CachedText, 'fetchedAt'>, now: Date): boolean {
  return now.getTime() - Date.parse(fetchedAt) >= CACHE_LIFETIME_MS;
}

/**
 * Returns the texts that a cache must delete to meet the licence terms: under 14 days old, under
 * 500 verses a translation, and under half of any book. Newer texts are retained first.
 */
export function selectTextsToEvict<Text extends CachedText>(
  texts: readonly Text[],
  now: Date,
): Text[] {
  const textsNewestFirst = [...texts].sort(
    (first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt),
  );
  const verseCountsByTranslation = new Map<string, number>();
  const verseCountsByBook = new Map<string, number>();
  const evictedTexts: Text[] = [];

  for (const text of textsNewestFirst) {
    const { ref, translation } = text;
    const bookKey = `${translation}/${ref.book}`;
    const translationCount = (verseCountsByTranslation.get(translation) ?? 0) + countVerses(ref);
    const bookCount = (verseCountsByBook.get(bookKey) ?? 0) + countVerses(ref);
    const exceedsLimit =
      translationCount > MAX_VERSE_COUNT_PER_TRANSLATION ||
      bookCount >= countBookVerses(ref.book) / 2;

    if (exceedsLimit || isTextExpired(text, now)) {
      evictedTexts.push(text);
    } else {
      verseCountsByTranslation.set(translation, translationCount);
      verseCountsByBook.set(bookKey, bookCount);
    }
  }
  return evictedTexts;
}

function countBookVerses(bookName: string): number {
  return getBook(bookName).verseCounts.reduce((total, verseCount) => total + verseCount, 0);
}
