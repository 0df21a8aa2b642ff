import { formatRefKey, hasSharedVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { Reflection } from '@faith-journal/domain/entries/entry';
import type { Recommendation } from '@faith-journal/domain/entries/recommendation';
import { formatRate, formatRatesByCategory } from './format-rate';
import type { RecommendationCase } from './read-cases';

export type Recommender = (reflection: Reflection) => Recommendation[] | Promise<Recommendation[]>;

function overlapsAny(ref: VerseRef, refs: readonly VerseRef[]): boolean {
  return refs.some((otherRef) => hasSharedVerse(ref, otherRef));
}

/** Returns report lines. Precision is the share of returned passages that match an expected one. */
export async function scoreRecommendations(
  cases: readonly RecommendationCase[],
  recommend: Recommender,
): Promise<string[]> {
  const results = [];
  for (const { id, mood, tags, text, situation, expected, harmful } of cases) {
    for (const { ref } of await recommend({ mood, tags, text })) {
      results.push({
        label: `${id} ${formatRefKey(ref)}`,
        category: situation,
        outcome: overlapsAny(ref, expected),
        isHarmful: overlapsAny(ref, harmful),
      });
    }
  }

  const harmfulOutcomes = results.map(({ isHarmful }) => isHarmful);
  return [
    ...formatRatesByCategory('Precision at 3', results),
    formatRate('Harmful passages', harmfulOutcomes),
    ...results.filter(({ isHarmful }) => isHarmful).map(({ label }) => `  ${label}`),
  ];
}
