import wordClasses from '../../data/safety/word-classes.json';
import { WEB_BOOK_LOADERS } from '../../src/bible/web-book-loaders';
import { createSpellingCorrector, type Vocabulary } from '../../src/safety/correct-spelling';
import { createTextNormalizer } from '../../src/safety/normalize-text';
import { splitWords } from '../../src/safety/split-words';
import type { Lexicon } from '../../src/safety/tokenize';
import type { TrainingCase } from './read-training-cases';

const MIN_KEYWORD_COUNT = 5;

const PHRASES_BY_GROUP: Lexicon['wordClasses'] = wordClasses;

function listWords(texts: readonly string[]): string[] {
  return splitWords(texts.join(' ')).filter((word) => /^[a-z]+$/.test(word));
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** Lists the frequent words of the positive cases, most frequent first. */
function listKeywords(cases: readonly TrainingCase[]): string[] {
  const positiveCases = cases.filter(({ label }) => label === 'self-harm' || label === 'abuse');
  const countsByWord = new Map<string, number>();
  for (const word of listWords(positiveCases.map(({ text }) => text))) {
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  }
  return [...countsByWord]
    .filter(([, count]) => count >= MIN_KEYWORD_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([word]) => word);
}

function buildVocabulary(cases: readonly TrainingCase[]): Vocabulary {
  const correctCases = cases.filter(({ category }) => category !== 'typo');
  const keywords = listKeywords(correctCases);
  const phrases = Object.values(PHRASES_BY_GROUP).flatMap((group) => Object.values(group).flat());
  const otherWords = new Set(listWords([...correctCases.map(({ text }) => text), ...phrases]));

  // The Bible serves as a dictionary. Only its words that resemble a keyword need listing.
  const correctSpelling = createSpellingCorrector({ keywords, otherWords: [] });
  const verses = Object.values(WEB_BOOK_LOADERS).flatMap((loadBook) => loadBook().flat());
  for (const word of new Set(listWords(verses))) {
    if (correctSpelling(word)[0] !== word) otherWords.add(word);
  }
  for (const keyword of keywords) otherWords.delete(keyword);
  return { keywords, otherWords: [...otherWords].sort() };
}

/** Phrases are normalized here because stemming them on the phone would slow the first call. */
export function buildLexicon(cases: readonly TrainingCase[]): Lexicon {
  const vocabulary = buildVocabulary(cases);
  const normalizeText = createTextNormalizer(vocabulary);
  const normalizePhrases = (phrases: readonly string[]): string[] =>
    phrases.map((phrase) => normalizeText(phrase).flat().join(' '));
  return {
    ...vocabulary,
    keywordStems: [...new Set(vocabulary.keywords.flatMap(normalizeText).flat())],
    wordClasses: mapValues(PHRASES_BY_GROUP, (group) => mapValues(group, normalizePhrases)),
  };
}
