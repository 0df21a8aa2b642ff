import { getBook } from '@faith-journal/domain/bible/books';
import { countVerses, getLastVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import * as v from 'valibot';
import type { VerseSource } from '../ports/verse-source';
import { fetchProviderJson, normalizePassageText } from './bible-provider-request';

const BIBLE_IDS = { NIV: '78a9f6124f344018-01', NLT: 'd6e14a625393b4da-01' };

const TEXT_OPTIONS = {
  'content-type': 'text',
  'include-notes': 'false',
  'include-titles': 'false',
  'include-chapter-numbers': 'false',
  'include-verse-numbers': 'false',
};

const ResponseSchema = v.nullable(
  v.object({ data: v.object({ content: v.string(), copyright: v.string() }) }),
);

interface ApiBibleOptions {
  apiKey: string;
  translation: keyof typeof BIBLE_IDS;
  baseUrl?: string;
}

export function createApiBibleVerseSource({
  apiKey,
  translation,
  baseUrl = 'https://rest.api.bible',
}: ApiBibleOptions): VerseSource {
  return {
    async fetchPassage(ref) {
      const body = await fetchProviderJson({
        url: `${baseUrl}/v1/bibles/${BIBLE_IDS[translation]}/passages/${formatPassageId(ref)}`,
        query: TEXT_OPTIONS,
        headers: { 'api-key': apiKey },
      });
      const response = v.parse(ResponseSchema, body);
      if (!response) return null;

      const text = normalizePassageText(response.data.content);
      return text === '' ? null : { text, copyright: response.data.copyright.trim() };
    },
  };
}

/** Returns "PHP.4.6" for one verse and "PHP.4.6-PHP.4.7" for a range. */
function formatPassageId(ref: VerseRef): string {
  const chapterId = `${getBook(ref.book).usfm}.${ref.chapter}`;
  const startId = `${chapterId}.${ref.verseStart}`;
  return countVerses(ref) === 1 ? startId : `${startId}-${chapterId}.${getLastVerse(ref)}`;
}
