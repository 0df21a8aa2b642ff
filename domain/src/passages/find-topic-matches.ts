import catalogTerms from '../../data/catalog/terms.generated.json';
import { SEARCHABLE_TOPICS, WORDING_FIELDS, type SearchableTopic, type Wording } from './catalog';

/** For each field, the IDs of a term's topics. They are joined by spaces, to load without arrays. */
export type TermIndex = Record<keyof Wording, Record<string, string>>;

export interface TopicMatch {
  topic: SearchableTopic;
  terms: Wording;
}

const TERM_INDEX: TermIndex = catalogTerms;

/** Returns each topic that has one of textTerms, with those terms, in catalog order. */
export function findTopicMatches(textTerms: readonly string[]): TopicMatch[] {
  const termsByTopicId = new Map<string, Record<keyof Wording, string[]>>();
  for (const field of WORDING_FIELDS) {
    const topicIdsByTerm = TERM_INDEX[field];
    for (const term of textTerms.filter((textTerm) => Object.hasOwn(topicIdsByTerm, textTerm))) {
      for (const topicId of topicIdsByTerm[term]?.split(' ') ?? []) {
        const terms = termsByTopicId.get(topicId) ?? { cues: [], hints: [], context: [] };
        terms[field].push(term);
        termsByTopicId.set(topicId, terms);
      }
    }
  }
  return SEARCHABLE_TOPICS.flatMap((topic) => {
    const terms = termsByTopicId.get(topic.id);
    return terms ? { topic, terms } : [];
  });
}
