import { mapWording, SEARCHABLE_TOPICS, type Wording } from '../src/passages/catalog';
import { tokenizeClauses } from '../src/passages/extract-terms';

export function normalizePhrase(phrase: string): string {
  return tokenizeClauses(phrase).flat().join(' ');
}

/** Returns each topic's phrases as terms. Stemming them on the phone would slow the first match. */
export function buildCatalogTerms(): Record<string, Wording> {
  return Object.fromEntries(
    SEARCHABLE_TOPICS.map((topic) => [
      topic.id,
      mapWording(topic, (phrases) => phrases.map(normalizePhrase)),
    ]),
  );
}
