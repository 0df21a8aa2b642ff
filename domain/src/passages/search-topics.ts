import MiniSearch from 'minisearch';
import type { Reflection } from '../entries/entry';
import type { TopicMatch } from './analyze-text';
import { TAG_TOPICS, type SearchableTopic, type Topic } from './catalog';

const TERM_SEPARATOR = '|';
const HINT_BOOST = 0.3;
/** Keeps the incidental words of a long entry from outscoring a cue. */
const MAX_HINT_COUNT = 4;
/** An emotion word says less about which passage fits than a situation's cue does. */
const TAG_TOPIC_BOOST = 0.55;
const SHARED_TAG_BOOST = 1.25;
const DECAY_PER_MOOD_STEP = 0.55;
/** With b = 0, a topic is not penalized for the number of its terms. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0 };

/** Returns 1 when mood is within the topic's range, and less for each step outside it. */
export function calculateMoodFit({ minMood, maxMood }: Topic, mood: number): number {
  return DECAY_PER_MOOD_STEP ** Math.max(minMood - mood, mood - maxMood, 0);
}

function calculateTopicBoost(topic: SearchableTopic, { mood, tags }: Reflection): number {
  const moodFit = calculateMoodFit(topic, mood);
  if (TAG_TOPICS.includes(topic)) return moodFit * TAG_TOPIC_BOOST;
  return tags.some((tag) => topic.tags.includes(tag)) ? moodFit * SHARED_TAG_BOOST : moodFit;
}

/**
 * Returns the BM25 score of each topic that the text matches. Only the terms that occur in the text
 * are indexed: the others cannot change a score, and indexing them would slow the first call.
 */
export function searchTopics(
  reflection: Reflection,
  topicMatches: readonly TopicMatch[],
): Map<Topic, number> {
  const index = new MiniSearch({
    fields: ['cues', 'hints'],
    tokenize: (field) => field.split(TERM_SEPARATOR),
  });
  // The topic object is its own document ID, so results need no second lookup.
  index.addAll(
    topicMatches.map(({ topic, cueTerms, hintTerms }) => ({
      id: topic,
      cues: cueTerms.join(TERM_SEPARATOR),
      hints: hintTerms.slice(0, MAX_HINT_COUNT).join(TERM_SEPARATOR),
    })),
  );

  const terms = new Set(topicMatches.flatMap((match) => [...match.cueTerms, ...match.hintTerms]));
  const results: { id: Topic; score: number; queryTerms: string[] }[] = index.search(
    [...terms].join(TERM_SEPARATOR),
    {
      bm25: BM25_PARAMETERS,
      boost: { hints: HINT_BOOST },
      boostDocument: (topic: SearchableTopic) => calculateTopicBoost(topic, reflection),
    },
  );
  // MiniSearch multiplies a score by the number of matched terms, which would favor many hints.
  return new Map(results.map(({ id, score, queryTerms }) => [id, score / queryTerms.length]));
}
