import { formatRefKey, type VerseRef } from '../bible/verse-ref';
import type { Reflection } from '../entries/entry';
import { RECOMMENDATION_COUNT, type Recommendation } from '../entries/recommendation';
import { analyzeText } from './analyze-text';
import { getReason } from './catalog';
import { createPassageFilter } from './denylist';
import { rankPassages } from './rank-passages';
import { selectPassages } from './select-passages';

/**
 * Returns three catalog passages for reflection, best first. They never overlap, because no two
 * catalog passages share a verse. recentRefs is ordered newest first.
 */
export function matchPassages(
  reflection: Reflection,
  recentRefs: readonly VerseRef[],
): Recommendation[] {
  const analysis = analyzeText(reflection.text);
  const refKeys = analysis.crisisPassages ?? rankPassages(reflection, analysis.topicMatches);
  const refs = selectPassages(refKeys, {
    count: RECOMMENDATION_COUNT,
    recentRefs,
    isAllowed: createPassageFilter(reflection, analysis),
  });
  return refs.map((ref) => ({ ref, reason: getReason(formatRefKey(ref)) }));
}
