import { countVerses, hasSharedVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { Reflection } from '@faith-journal/domain/entries/entry';
import {
  RecommendationSchema,
  type Recommendation,
} from '@faith-journal/domain/entries/recommendation';
import { analyzeText } from '@faith-journal/domain/passages/analyze-text';
import { createPassageFilter } from '@faith-journal/domain/passages/denylist';
import * as v from 'valibot';
import type { RecommendationCandidate } from '../ports/text-model';
import { detectOtherCitation } from './detect-other-citation';
import { MAX_MODEL_ATTEMPT_COUNT, type ModelCaller } from './model-caller';

const MAX_PASSAGE_VERSE_COUNT = 6;

interface PassageRequest {
  /** Sent to the model. */
  reflection: Reflection;
  /** Selects the denylist, and is not sent to the model. */
  denylistReflection: Reflection;
  recentRefs: readonly VerseRef[];
  passageCount: number;
}

/**
 * Returns the model's valid passages, at most passageCount, or null when its first call fails.
 * The result is shorter when the model offers too few valid passages or a call is skipped.
 */
export async function requestPassages(
  callModel: ModelCaller,
  { reflection, denylistReflection, recentRefs, passageCount }: PassageRequest,
): Promise<Recommendation[] | null> {
  const analysis = analyzeText(denylistReflection.text);
  // Self-harm or abuse language allows only the matcher's passages for that situation.
  if (analysis.crisisPassages) return [];

  const isAllowed = createPassageFilter(denylistReflection, analysis);
  const passages: Recommendation[] = [];
  const excludedRefs = [...recentRefs];

  for (let attempt = 1; attempt <= MAX_MODEL_ATTEMPT_COUNT; attempt += 1) {
    const request = { reflection, excludedRefs: [...excludedRefs] };
    const result = await callModel((textModel) => textModel.recommendVerses(request));
    if (result.status === 'failed' && attempt === 1) return null;
    if (result.status !== 'succeeded') break;

    for (const candidate of result.output.flatMap(parseCandidate)) {
      const usedRefs = [...recentRefs, ...passages.map(({ ref }) => ref)];
      if (isAllowed(candidate.ref) && isAcceptable(candidate, usedRefs)) passages.push(candidate);
      excludedRefs.push(candidate.ref);
    }
    if (passages.length >= passageCount) break;
  }
  return passages.slice(0, passageCount);
}

/** Returns no item when the reference does not exist or the reason exceeds its limit. */
function parseCandidate({ reason, ...ref }: RecommendationCandidate): Recommendation[] {
  const recommendation = { ref, reason: reason.trim(), isModelWritten: true };
  const result = v.safeParse(RecommendationSchema, recommendation);
  return result.success ? [result.output] : [];
}

function isAcceptable({ ref, reason }: Recommendation, usedRefs: readonly VerseRef[]): boolean {
  return (
    countVerses(ref) <= MAX_PASSAGE_VERSE_COUNT &&
    !usedRefs.some((usedRef) => hasSharedVerse(usedRef, ref)) &&
    reason !== '' &&
    !detectOtherCitation(reason, ref)
  );
}
