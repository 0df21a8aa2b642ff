import type { Reflection } from '../entries/entry';
import { MOOD_TOPICS, SITUATIONS, TAG_TOPICS, type Topic } from './catalog';
import type { TopicMatch } from './find-topic-matches';
import { calculateMoodFit, searchTopics } from './search-topics';

// On the scale of searchTopics, a situation's cue scores about 4 and a hint about 1.5.
const SELECTED_TAG_SCORE = 2.2;
const MIN_SELECTED_TAG_MOOD_FIT = 0.7;
const MOOD_TOPIC_SCORE = 2;
/** A topic below this fraction of the best score is incidental, and supplies no passages. */
const MIN_RELATIVE_SCORE = 0.3;
const MAX_TOPIC_COUNT = 5;
/** The constant k of reciprocal rank fusion. A larger value favors agreement between topics. */
const FUSION_RANK_OFFSET = 7;
/** Lets a clear best topic supply all three passages, while close topics share them. */
const SCORE_EXPONENT = 3;

function scoreTopics(
  reflection: Reflection,
  topicMatches: readonly TopicMatch[],
): Map<Topic, number> {
  const { mood, tags } = reflection;
  const scores = searchTopics(reflection, topicMatches);

  for (const topic of TAG_TOPICS.filter(({ id }) => tags.some((tag) => tag === id))) {
    const moodFit = Math.max(calculateMoodFit(topic, mood), MIN_SELECTED_TAG_MOOD_FIT);
    scores.set(topic, (scores.get(topic) ?? 0) + SELECTED_TAG_SCORE * moodFit);
  }

  const moodTopic = MOOD_TOPICS.find(({ maxMood }) => mood <= maxMood);
  if (moodTopic && tags.length === 0) scores.set(moodTopic, MOOD_TOPIC_SCORE);
  return scores;
}

/** Merges the topics' ordered passages by reciprocal rank fusion, weighted by score. */
function fusePassages(scoredTopics: readonly [Topic, number][]): string[] {
  const weights = new Map<string, number>();
  for (const [topic, score] of scoredTopics) {
    topic.passages.forEach((refKey, rank) => {
      weights.set(
        refKey,
        (weights.get(refKey) ?? 0) + score ** SCORE_EXPONENT / (FUSION_RANK_OFFSET + rank),
      );
    });
  }
  return [...weights].sort(compareByScore).map(([refKey]) => refKey);
}

function compareByScore([, first]: [unknown, number], [, second]: [unknown, number]): number {
  return second - first;
}

/** Returns the passages of a situation's first tag, and none for another kind of topic. */
function listFallbackPassages(topic: Topic): readonly string[] {
  const firstTag = SITUATIONS.find((situation) => situation === topic)?.tags[0];
  return TAG_TOPICS.find(({ id }) => id === firstTag)?.passages ?? [];
}

/** Returns the distinct ref keys that fit reflection, best first, before the denylist applies. */
export function rankPassages(
  reflection: Reflection,
  topicMatches: readonly TopicMatch[],
): string[] {
  const scores = scoreTopics(reflection, topicMatches);
  const minScore = Math.max(...scores.values()) * MIN_RELATIVE_SCORE;
  const scoredTopics = [...scores]
    .filter(([, score]) => score >= minScore)
    .sort(compareByScore)
    .slice(0, MAX_TOPIC_COUNT);
  const fallbackPassages = scoredTopics.flatMap(([topic]) => listFallbackPassages(topic));
  return [...new Set([...fusePassages(scoredTopics), ...fallbackPassages])];
}
