import { detectAbuse } from '../safety/detect-abuse';
import { detectSelfHarm } from '../safety/detect-self-harm';
import { CRISIS_PASSAGES, mapWording, type SearchableTopic, type Wording } from './catalog';
import { extractTerms } from './extract-terms';
import { findTopicMatches, type TopicMatch } from './find-topic-matches';

/** A longer text has hints and context words of nearly every topic, so only its cues rank. */
const MAX_SHORT_TEXT_LENGTH = 1000;

export interface TextAnalysis {
  /** Each topic that has a term of the text, with the terms that count toward its rank. */
  topicMatches: TopicMatch[];
  /** Topics of which the text has a cue or two hints, negated or not. */
  plausibleTopicIds: Set<string>;
  /** The only ref keys allowed for self-harm or abuse language; null for other text. */
  crisisPassages: readonly string[] | null;
}

function intersectTerms(topicTerms: Wording, textTerms: ReadonlySet<string>): Wording {
  return mapWording(topicTerms, (terms) => terms.filter((term) => textTerms.has(term)));
}

/** Keeps "moved to" and drops "moved", so that one expression counts once. */
function removeNestedTerms(wording: Wording): Wording {
  const phrases = [...wording.cues, ...wording.hints];
  const isNested = (term: string): boolean =>
    phrases.some((phrase) => phrase !== term && ` ${phrase} `.includes(` ${term} `));
  return {
    ...mapWording(wording, (terms) => terms.filter((term) => !isNested(term))),
    cues: wording.cues,
  };
}

function selectRankedTerms(topic: SearchableTopic, terms: Wording, textLength: number): Wording {
  const lacksRequiredCue = topic.requiresCue && terms.cues.length === 0;
  if (lacksRequiredCue || textLength > MAX_SHORT_TEXT_LENGTH) {
    return { cues: terms.cues, hints: [], context: [] };
  }
  return removeNestedTerms(terms);
}

function findCrisisPassages(text: string): readonly string[] | null {
  if (detectSelfHarm(text)) return CRISIS_PASSAGES.selfHarm;
  return detectAbuse(text) ? CRISIS_PASSAGES.abuse : null;
}

export function analyzeText(text: string): TextAnalysis {
  const { terms, affirmedTerms } = extractTerms(text);
  const topicMatches: TopicMatch[] = [];
  const plausibleTopicIds = new Set<string>();

  for (const { topic, terms: foundTerms } of findTopicMatches([...terms])) {
    if (foundTerms.cues.length > 0 || foundTerms.hints.length > 1) plausibleTopicIds.add(topic.id);
    const matchedTerms = intersectTerms(foundTerms, affirmedTerms);
    topicMatches.push({ topic, terms: selectRankedTerms(topic, matchedTerms, text.length) });
  }
  return { topicMatches, plausibleTopicIds, crisisPassages: findCrisisPassages(text) };
}
