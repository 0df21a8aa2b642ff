import { detectAbuse } from '../safety/detect-abuse';
import { detectSelfHarm } from '../safety/detect-self-harm';
import { CRISIS_PASSAGES, SITUATIONS, TAG_TOPICS, type SearchableTopic } from './catalog';
import { createWordNormalizer, extractTerms, normalizePhrase } from './extract-terms';

const MIN_PLAUSIBLE_HINT_COUNT = 2;

export interface TopicTerms {
  topic: SearchableTopic;
  cueTerms: string[];
  hintTerms: string[];
}

export interface TextAnalysis {
  /** Every searchable topic, with those of its terms that the text affirms. */
  topicMatches: TopicTerms[];
  /** Topics of which the text has any sign, negated or not. */
  plausibleTopicIds: Set<string>;
  /** The only ref keys allowed for self-harm or abuse language; null for other text. */
  crisisPassages: readonly string[] | null;
}

let catalogTerms: TopicTerms[] | undefined;

function buildCatalogTerms(): TopicTerms[] {
  const normalizeWord = createWordNormalizer();
  const normalizePhrases = (phrases: readonly string[]): string[] =>
    phrases.map((phrase) => normalizePhrase(phrase, normalizeWord));

  return [...SITUATIONS, ...TAG_TOPICS].map((topic) => ({
    topic,
    cueTerms: normalizePhrases(topic.cues),
    hintTerms: normalizePhrases(topic.hints),
  }));
}

function findCrisisPassages(text: string): readonly string[] | null {
  if (detectSelfHarm(text)) return CRISIS_PASSAGES.selfHarm;
  return detectAbuse(text) ? CRISIS_PASSAGES.abuse : null;
}

export function analyzeText(text: string): TextAnalysis {
  catalogTerms ??= buildCatalogTerms();
  const { terms, affirmedTerms } = extractTerms(text);
  const topicMatches: TopicTerms[] = [];
  const plausibleTopicIds = new Set<string>();

  for (const { topic, cueTerms, hintTerms } of catalogTerms) {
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
