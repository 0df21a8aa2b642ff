import { SEARCHABLE_TOPICS, WORDING_FIELDS } from '../src/passages/catalog';
import { tokenizeClauses } from '../src/passages/extract-terms';
import type { TermIndex } from '../src/passages/find-topic-matches';

export function normalizePhrase(phrase: string): string {
  return tokenizeClauses(phrase).flat().join(' ');
}

/** Returns the inverted index of all phrases. Building it on the phone would slow the first match. */
export function buildCatalogTerms(): TermIndex {
  const index: TermIndex = { cues: {}, hints: {}, context: {} };
  for (const topic of SEARCHABLE_TOPICS) {
    for (const field of WORDING_FIELDS) {
      for (const term of topic[field].map(normalizePhrase)) {
        index[field][term] = `${index[field][term] ?? ''} ${topic.id}`.trim();
      }
    }
  }
  return index;
}
