import catalogTerms from '../../data/catalog/terms.generated.json';
import { detectAbuse } from '../safety/detect-abuse';
import { detectSelfHarm } from '../safety/detect-self-harm';
import { CRISIS_PASSAGES, SEARCHABLE_TOPICS, type SearchableTopic } from './catalog';
import { extractTerms } from './extract-terms';

const MIN_PLAUSIBLE_HINT_COUNT = 2;

export interface TopicTerms {
  cueTerms: string[];
  hintTerms: string[];
}

export interface TopicMatch extends TopicTerms {
  topic: SearchableTopic;
}

export interface TextAnalysis {
  /** Every searchable topic, with those of its terms that the text affirms. */
  topicMatches: TopicMatch[];
  /** Topics of which the text has any sign, negated or not. */
  plausibleTopicIds: Set<string>;
  /** The only ref keys allowed for self-harm or abuse language; null for other text. */
  crisisPassages: readonly string[] | null;
}

const termsByTopicId: Record<string, TopicTerms> = catalogTerms;

function getTopicTerms(topicId: string): TopicTerms {
  const topicTerms = termsByTopicId[topicId];
  if (!topicTerms) throw new Error(`topic "${topicId}" has no terms: run npm run build:catalog`);
  return topicTerms;
}

function findCrisisPassages(text: string): readonly string[] | null {
  if (detectSelfHarm(text)) return CRISIS_PASSAGES.selfHarm;
  return detectAbuse(text) ? CRISIS_PASSAGES.abuse : null;
}

export function analyzeText(text: string): TextAnalysis {
  const { terms, affirmedTerms } = extractTerms(text);
  const topicMatches: TopicMatch[] = [];
  const plausibleTopicIds = new Set<string>();

  for (const topic of SEARCHABLE_TOPICS) {
    const { cueTerms, hintTerms } = getTopicTerms(topic.id);
    const foundCues = cueTerms.filter((term) => terms.has(term));
    const foundHints = hintTerms.filter((term) => terms.has(term));
    if (foundCues.length > 0 || foundHints.length >= MIN_PLAUSIBLE_HINT_COUNT) {
      plausibleTopicIds.add(topic.id);
    }
    topicMatches.push({
      topic,
      cueTerms: foundCues.filter((term) => affirmedTerms.has(term)),
      hintTerms: foundHints.filter((term) => affirmedTerms.has(term)),
    });
  }
  return { topicMatches, plausibleTopicIds, crisisPassages: findCrisisPassages(text) };
}
