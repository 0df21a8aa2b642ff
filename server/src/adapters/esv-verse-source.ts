import { getBook } from '@faith-journal/domain/bible/books';
import { formatRef, getLastVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import * as v from 'valibot';
import type { VerseSource } from '../ports/verse-source';
import { fetchProviderJson, normalizePassageText } from './bible-provider-request';

const COPYRIGHT_NOTICE =
  'Scripture quotations are from the ESV® Bible (The Holy Bible, English Standard Version®), ' +
  '© 2001 by Crossway, a publishing ministry of Good News Publishers. Used by permission. ' +
  'All rights reserved.';

// Verse numbers stay on: the first one marks the end of a psalm's title.
const TEXT_OPTIONS = {
  'include-passage-references': 'false',
  'include-footnotes': 'false',
  'include-headings': 'false',
  'include-short-copyright': 'false',
  'indent-poetry': 'false',
  'indent-paragraphs': '0',
};

const ResponseSchema = v.nullable(
  v.object({
    parsed: v.array(v.array(v.number())),
    passages: v.array(v.string()),
  }),
);

interface EsvOptions {
  apiKey: string;
  baseUrl?: string;
}

export function createEsvVerseSource({
  apiKey,
  baseUrl = 'https://api.esv.org',
}: EsvOptions): VerseSource {
  return {
    async fetchPassage(ref) {
      const body = await fetchProviderJson({
        url: `${baseUrl}/v3/passage/text/`,
        query: { q: formatRef(ref), ...TEXT_OPTIONS },
        headers: { authorization: `Token ${apiKey}` },
      });
      const response = v.parse(ResponseSchema, body);
      // The API may resolve a query to verses other than the requested ones.
      if (!response?.parsed.flat().every((verseId) => includesVerseId(ref, verseId))) return null;

      const text = normalizePassageText(response.passages.map(removeTitle).join(' '));
      return text === '' ? null : { text, copyright: COPYRIGHT_NOTICE };
    },
  };
}

/** A verse ID has the digits BBCCCVVV, such as 50004006 for Philippians 4:6. */
function includesVerseId(ref: VerseRef, verseId: number): boolean {
  const verse = verseId - getBook(ref.book).order * 1_000_000 - ref.chapter * 1000;
  return verse >= ref.verseStart && verse <= getLastVerse(ref);
}

function removeTitle(passage: string): string {
  return passage.replace(/^[^[]*(?=\[\d+\])/, '');
}
