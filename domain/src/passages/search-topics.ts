import MiniSearch from 'minisearch';
import type { Reflection } from '../entries/entry';
import type { TopicMatch } from './analyze-text';
import { mapWording, TAG_TOPICS, type SearchableTopic, type Topic } from './catalog';

const TERM_SEPARATOR = '|';
const HINT_BOOST = 0.4;
const CONTEXT_BOOST = 0.2;
/** In a longer text, hints and context words occur by chance, so each one counts for less. */
const FULL_BOOST_TEXT_LENGTH = 250;
/** An emotion word says less about which passage fits than a situation's cue does. */
const TAG_TOPIC_BOOST = 0.6;
const SHARED_TAG_BOOST = 1.5;
const DECAY_PER_MOOD_STEP = 0.55;
/** With b = 0, a topic is not penalized for the number of its terms. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0 };

interface TopicResult {
  id: SearchableTopic;
  score: number;
  queryTerms: string[];
}

/** Returns null for no terms, because MiniSearch skips a null field at no cost. */
function formatField(terms: readonly string[]): string | null {
  return terms.length > 0 ? terms.join(TERM_SEPARATOR) : null;
}

/** Returns 1 when mood is within the topic's range, and less for each step outside it. */
export function calculateMoodFit({ minMood, maxMood }: Topic, mood: number): number {
  return DECAY_PER_MOOD_STEP ** Math.max(minMood - mood, mood - maxMood, 0);
}

function calculateFieldBoosts(text: string): Record<string, number> {
  const lengthFactor = Math.min(1, Math.sqrt(FULL_BOOST_TEXT_LENGTH / text.length));
  return { hints: HINT_BOOST * lengthFactor, context: CONTEXT_BOOST * lengthFactor ** 2 };
}

function calculateTagBoost(topic: SearchableTopic, tags: readonly string[]): number {
  if (TAG_TOPICS.includes(topic)) return TAG_TOPIC_BOOST;
  return tags.some((tag) => topic.tags.includes(tag)) ? SHARED_TAG_BOOST : 1;
}

/**
 * Returns the BM25 score of each topic that the text matches. Only the terms that occur in the text
 * are indexed: the others cannot change a score, and indexing them would slow the first call.
 */
export function searchTopics(
  { mood, tags, text }: Reflection,
  topicMatches: readonly TopicMatch[],
): Map<Topic, number> {
  const index = new MiniSearch({
    idField: 'topic',
    fields: ['cues', 'hints', 'context'],
    tokenize: (field) => field.split(TERM_SEPARATOR),
  });
  index.addAll(
    topicMatches.map(({ topic, terms }) => ({ topic, ...mapWording(terms, formatField) })),
  );

  const matchedTerms = topicMatches.flatMap(({ terms }) => [
    ...terms.cues,
    ...terms.hints,
    ...terms.context,
  ]);
  const query = [...new Set(matchedTerms)].join(TERM_SEPARATOR);
  const results: TopicResult[] = index.search(query, {
    bm25: BM25_PARAMETERS,
    boost: calculateFieldBoosts(text),
  });

  return new Map(
    results.map(({ id: topic, score, queryTerms }) => {
      // MiniSearch multiplies a score by the number of matched terms, which favors many weak ones.
      const textScore = score / queryTerms.length;
      return [topic, textScore * calculateMoodFit(topic, mood) * calculateTagBoost(topic, tags)];
    }),
  );
}
