import type { TopicTerms } from '../src/passages/analyze-text';
import { SEARCHABLE_TOPICS } from '../src/passages/catalog';
import { tokenizeClauses } from '../src/passages/extract-terms';

export function normalizePhrase(phrase: string): string {
  return tokenizeClauses(phrase).flat().join(' ');
}

/** Returns each topic's phrases as terms. Stemming them on the phone would slow the first match. */
export function buildCatalogTerms(): Record<string, TopicTerms> {
  return Object.fromEntries(
    SEARCHABLE_TOPICS.map(({ id, cues, hints }) => [
      id,
      { cueTerms: cues.map(normalizePhrase), hintTerms: hints.map(normalizePhrase) },
    ]),
  );
}
