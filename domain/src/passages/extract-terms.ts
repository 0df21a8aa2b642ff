import { stemmer } from 'stemmer';
import vocabulary from '../../data/catalog/vocabulary.json';
import { normalizeSearchText } from '../entries/search-text';

export const MAX_TERM_TOKEN_COUNT = 5;

const CLAUSE_SEPARATOR_PATTERN = /[.,;:!?\n—]/;
/** These pairs are joined, so that the vocabulary can list each as one word. */
const SPLIT_WORD_PATTERN = /\b(?:no one|no-one|any more|can not|could not|will not)\b/g;
const WORD_PATTERN = /[a-z0-9]+/g;

const NEGATORS = new Set(['not', 'no']);
/** Tokens that pass a negation on to the next token, as in "no longer feel afraid". */
const NEGATION_CARRIERS = new Set(['feel', 'longer', 'more', 'as', 'that']);

/** The tokens of stop words, synonyms and unstemmed words. A stop word's token is empty. */
const VOCABULARY_TOKENS = new Map(vocabulary.stopWords.map((word) => [word, '']));
// Stemming would merge these with unrelated words, such as "finals" with "finally".
for (const word of vocabulary.unstemmedWords) VOCABULARY_TOKENS.set(word, word);
for (const [canonicalWord, synonyms] of Object.entries(vocabulary.synonyms)) {
  const token = VOCABULARY_TOKENS.get(canonicalWord) ?? stemmer(canonicalWord);
  for (const synonym of synonyms) VOCABULARY_TOKENS.set(synonym, token);
}

/** Returns a memoized function from a word to its token. */
function createWordNormalizer(): (word: string) => string {
  const tokensByWord = new Map<string, string>();
  return (word) => {
    let token = VOCABULARY_TOKENS.get(word) ?? tokensByWord.get(word);
    if (token === undefined) {
      token = stemmer(word);
      tokensByWord.set(word, token);
    }
    return token;
  };
}

/** Returns the tokens of each clause of text. */
export function tokenizeClauses(text: string): string[][] {
  const normalizeWord = createWordNormalizer();
  return normalizeSearchText(text)
    .replace(SPLIT_WORD_PATTERN, (splitWord) => splitWord.replace(/[ -]/, ''))
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => (clause.match(WORD_PATTERN) ?? []).map(normalizeWord).filter(Boolean));
}

function findNegatedIndexes(tokens: readonly string[]): Set<number> {
  const negatedIndexes = new Set<number>();
  tokens.forEach((token, index) => {
    const carriesNegation = NEGATION_CARRIERS.has(token) && negatedIndexes.has(index);
    const continuesList = token === 'or' && negatedIndexes.has(index - 1);
    if (NEGATORS.has(token) || carriesNegation || continuesList) negatedIndexes.add(index + 1);
  });
  return negatedIndexes;
}

/**
 * Returns the token n-grams of each clause of text. `affirmedTerms` omits those that occur only
 * after a negator: "not anxious" affirms the term "not anxious", but not the term "anxious".
 */
export function extractTerms(text: string): { terms: Set<string>; affirmedTerms: Set<string> } {
  const affirmedTerms = new Set<string>();
  const negatedTerms = new Set<string>();

  for (const tokens of tokenizeClauses(text)) {
    const negatedIndexes = findNegatedIndexes(tokens);
    for (let start = 0; start < tokens.length; start += 1) {
      const targetTerms = negatedIndexes.has(start) ? negatedTerms : affirmedTerms;
      let term = '';
      for (const token of tokens.slice(start, start + MAX_TERM_TOKEN_COUNT)) {
        term = term === '' ? token : `${term} ${token}`;
        targetTerms.add(term);
      }
    }
  }

  const terms = new Set(affirmedTerms);
  for (const term of negatedTerms) terms.add(term);
  return { terms, affirmedTerms };
}
