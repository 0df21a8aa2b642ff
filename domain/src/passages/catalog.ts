import crisisPassages from '../../data/catalog/crisis-passages.json';
import generalPassages from '../../data/catalog/general-passages.json';
import moodTopics from '../../data/catalog/moods.json';
import reasons from '../../data/catalog/reasons.json';
import faith from '../../data/catalog/situations/faith.json';
import family from '../../data/catalog/situations/family.json';
import goodDays from '../../data/catalog/situations/good-days.json';
import health from '../../data/catalog/situations/health.json';
import innerLife from '../../data/catalog/situations/inner-life.json';
import lifeChanges from '../../data/catalog/situations/life-changes.json';
import loss from '../../data/catalog/situations/loss.json';
import milestones from '../../data/catalog/situations/milestones.json';
import relationships from '../../data/catalog/situations/relationships.json';
import work from '../../data/catalog/situations/work.json';
import negativeTags from '../../data/catalog/tags/negative.json';
import neutralTags from '../../data/catalog/tags/neutral.json';
import positiveTags from '../../data/catalog/tags/positive.json';

/** A situation, an emotion tag or a mood range, with the passages that suit it. */
export interface Topic {
  id: string;
  minMood: number;
  maxMood: number;
  /** Ref keys, best first. */
  passages: readonly string[];
}

/** The ways people write about a topic, in descending order of weight. */
export interface Wording {
  /** Words and phrases that each identify the topic. */
  cues: readonly string[];
  /** Words and phrases that suggest the topic but also occur elsewhere. */
  hints: readonly string[];
  /** Common words that matter only in combination. */
  context: readonly string[];
}

export const WORDING_FIELDS = ['cues', 'hints', 'context'] as const;

export interface SearchableTopic extends Topic, Wording {
  /** Emotion tags that accompany the topic. The first supplies further passages. */
  tags: readonly string[];
  /** Set when the passages speak of sin or correction, which a weak match must not imply. */
  requiresCue?: boolean;
}

export const SITUATIONS: readonly SearchableTopic[] = [
  ...loss,
  ...health,
  ...work,
  ...relationships,
  ...family,
  ...innerLife,
  ...faith,
  ...lifeChanges,
  ...milestones,
  ...goodDays,
];
export const TAG_TOPICS: readonly SearchableTopic[] = [
  ...negativeTags,
  ...neutralTags,
  ...positiveTags,
];
export const SEARCHABLE_TOPICS = [...SITUATIONS, ...TAG_TOPICS];
export const MOOD_TOPICS: readonly Topic[] = moodTopics;

export const CRISIS_PASSAGES: Record<'selfHarm' | 'abuse', readonly string[]> = crisisPassages;
export const GENERAL_PASSAGES: readonly string[] = generalPassages;
export const REASONS_BY_REF_KEY: Readonly<Record<string, string>> = reasons;

export function mapWording<Output>(
  { cues, hints, context }: Wording,
  transform: (phrases: readonly string[]) => Output,
): Record<keyof Wording, Output> {
  return { cues: transform(cues), hints: transform(hints), context: transform(context) };
}

export function getReason(refKey: string): string {
  const reason = REASONS_BY_REF_KEY[refKey];
  if (!reason) throw new Error(`refKey must be a catalog passage, received "${refKey}"`);
  return reason;
}
