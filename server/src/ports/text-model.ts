import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { Reflection } from '@faith-journal/domain/entries/entry';
import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';

export interface RecommendationRequest {
  reflection: Reflection;
  /** Passages that the answer must not overlap. */
  excludedRefs: readonly VerseRef[];
}

/** Unverified model output: the reference may not exist, and the reason may exceed its limit. */
export interface RecommendationCandidate extends VerseRef {
  reason: string;
}

export interface GenerationRequest {
  kind: GeneratedTextKind;
  ref: VerseRef;
  mood: number | null;
  settingIndex: number;
}

/** Each method rejects on a refusal, a truncation, a timeout, or an error after one retry. */
export interface TextModel {
  recommendVerses(request: RecommendationRequest): Promise<RecommendationCandidate[]>;
  generateText(request: GenerationRequest): Promise<string>;
}
