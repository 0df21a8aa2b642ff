import type { Reflection } from '../entries/entry';
import {
  TAG_TOPICS,
  WORDING_FIELDS,
  SEARCHABLE_TOPICS,
  type SearchableTopic,
  type Topic,
  type Wording,
} from './catalog';
import type { TopicMatch } from './find-topic-matches';

const HINT_BOOST = 0.4;
const CONTEXT_BOOST = 0.2;
/** In a longer text, hints and context words occur by chance, so each one counts for less. */
const FULL_BOOST_TEXT_LENGTH = 250;
/** An emotion word says less about which passage fits than a situation's cue does. */
const TAG_TOPIC_BOOST = 0.6;
const SHARED_TAG_BOOST = 1.5;
const DECAY_PER_MOOD_STEP = 0.55;

/** Returns 1 when mood is within the topic's range, and less for each step outside it. */
export function calculateMoodFit({ minMood, maxMood }: Topic, mood: number): number {
  return DECAY_PER_MOOD_STEP ** Math.max(minMood - mood, mood - maxMood, 0);
}

function calculateFieldBoosts(text: string): Record<keyof Wording, number> {
  const lengthFactor = Math.min(1, Math.sqrt(FULL_BOOST_TEXT_LENGTH / text.length));
  return { cues: 1, hints: HINT_BOOST * lengthFactor, context: CONTEXT_BOOST * lengthFactor ** 2 };
}

function calculateTagBoost(topic: SearchableTopic, tags: readonly string[]): number {
  if (TAG_TOPICS.includes(topic)) return TAG_TOPIC_BOOST;
  return tags.some((tag) => topic.tags.includes(tag)) ? SHARED_TAG_BOOST : 1;
}

function countTopicsByTerm(
  topicMatches: readonly TopicMatch[],
  field: keyof Wording,
): Map<string, number> {
  const topicCounts = new Map<string, number>();
  for (const { terms } of topicMatches) {
    for (const term of terms[field]) topicCounts.set(term, (topicCounts.get(term) ?? 0) + 1);
  }
  return topicCounts;
}

/** Returns the inverse document frequency, as in BM25, of a term that topicCount topics have. */
function calculateIdf(topicCount: number): number {
  return Math.log(1 + (SEARCHABLE_TOPICS.length - topicCount + 0.5) / (topicCount + 0.5));
}

/** Returns the sum of the boosted inverse document frequencies of each topic's terms. */
function calculateTextScores(
  text: string,
  topicMatches: readonly TopicMatch[],
): Map<Topic, number> {
  const fieldBoosts = calculateFieldBoosts(text);
  const scores = new Map<Topic, number>();
  for (const field of WORDING_FIELDS) {
    const topicCounts = countTopicsByTerm(topicMatches, field);
    for (const { topic, terms } of topicMatches) {
      for (const term of terms[field]) {
        const termScore = fieldBoosts[field] * calculateIdf(topicCounts.get(term) ?? 0);
        scores.set(topic, (scores.get(topic) ?? 0) + termScore);
      }
    }
  }
  return scores;
}

/** Returns the score of each matched topic, from the text, the mood and the tags. */
export function searchTopics(
  { mood, tags, text }: Reflection,
  topicMatches: readonly TopicMatch[],
): Map<Topic, number> {
  const textScores = calculateTextScores(text, topicMatches);
  return new Map(
    topicMatches.map(({ topic }) => {
      const textScore = textScores.get(topic) ?? 0;
      return [topic, textScore * calculateMoodFit(topic, mood) * calculateTagBoost(topic, tags)];
    }),
  );
}
