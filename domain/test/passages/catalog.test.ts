import { describe, expect, it } from 'vitest';
import catalogTerms from '../../data/catalog/terms.generated.json';
import { buildCatalogTerms, normalizePhrase } from '../../scripts/build-catalog-terms';
import { getPassageText } from '../../src/bible/bundled-text';
import { countVerses, formatRefKey, hasSharedVerse, parseRefKey } from '../../src/bible/verse-ref';
import { EMOTION_TAGS } from '../../src/entries/emotion-tags';
import { MAX_REASON_LENGTH } from '../../src/entries/recommendation';
import {
  CRISIS_PASSAGES,
  GENERAL_PASSAGES,
  MOOD_TOPICS,
  REASONS_BY_REF_KEY,
  SEARCHABLE_TOPICS,
  SITUATIONS,
  TAG_TOPICS,
} from '../../src/passages/catalog';
import { createPassageFilter } from '../../src/passages/denylist';
import { MAX_TERM_TOKEN_COUNT } from '../../src/passages/extract-terms';

const refKeys = Object.keys(REASONS_BY_REF_KEY);
const refs = refKeys.map(parseRefKey);
const reasons = Object.values(REASONS_BY_REF_KEY);
const topics = [...SEARCHABLE_TOPICS, ...MOOD_TOPICS];
const passageLists = [
  ...topics.map(({ passages }) => passages),
  ...Object.values(CRISIS_PASSAGES),
  GENERAL_PASSAGES,
];
const phrases = SEARCHABLE_TOPICS.flatMap(({ id, cues, hints, context }) =>
  [...cues, ...hints, ...context].map((phrase) => ({ id, phrase, term: normalizePhrase(phrase) })),
);
const expectedTerms = buildCatalogTerms();

function findDuplicates(values: readonly string[]) {
  return values
    .toSorted()
    .filter((value, index, sortedValues) => value === sortedValues[index - 1]);
}

function countWords(text: string) {
  return text.split(' ').filter(Boolean).length;
}

describe('catalog passages', () => {
  it('number at least 500', () => {
    expect(refs.length).toBeGreaterThanOrEqual(500);
  });

  it('have canonical ref keys', () => {
    expect(refs.map(formatRefKey)).toEqual(refKeys);
  });

  it('have at most 4 verses', () => {
    expect(refs.filter((ref) => countVerses(ref) > 4)).toEqual([]);
  });

  it('share no verse with each other', () => {
    const overlappingRefs = refs.filter((ref) =>
      refs.some((otherRef) => otherRef !== ref && hasSharedVerse(ref, otherRef)),
    );

    expect(overlappingRefs).toEqual([]);
  });

  it.each(['KJV', 'WEB'] as const)('have text in the %s', (translation) => {
    expect(refs.filter((ref) => getPassageText(ref, translation) === '')).toEqual([]);
  });

  it('exclude every passage that is always denied', () => {
    const isAllowed = createPassageFilter({ mood: 8, tags: [], text: '' });

    expect(refs.filter((ref) => !isAllowed(ref))).toEqual([]);
  });

  it('are exactly those that the lists name', () => {
    expect(new Set(passageLists.flat())).toEqual(new Set(refKeys));
  });

  it('occur at most once in a list', () => {
    expect(passageLists.flatMap(findDuplicates)).toEqual([]);
  });
});

describe('catalog reasons', () => {
  it('fit the length limit', () => {
    expect(reasons.filter((reason) => reason.length > MAX_REASON_LENGTH)).toEqual([]);
  });

  it('are sentences without exclamation marks', () => {
    expect(reasons.filter((reason) => !/^[A-Z][^!]+\.$/.test(reason))).toEqual([]);
  });

  it('are distinct', () => {
    expect(findDuplicates(reasons)).toEqual([]);
  });
});

describe('catalog topics', () => {
  it('include at least 60 situations', () => {
    expect(SITUATIONS.length).toBeGreaterThanOrEqual(60);
  });

  it('include every emotion tag', () => {
    expect(new Set(TAG_TOPICS.map(({ id }) => id))).toEqual(new Set(EMOTION_TAGS));
  });

  it('have distinct IDs', () => {
    expect(findDuplicates(topics.map(({ id }) => id))).toEqual([]);
  });

  it('have an ascending mood range from 1 to 10', () => {
    const invalidTopics = topics.filter(
      ({ minMood, maxMood }) => minMood < 1 || minMood > maxMood || maxMood > 10,
    );

    expect(invalidTopics).toEqual([]);
  });

  it('give every situation a tag', () => {
    expect(SITUATIONS.filter(({ tags }) => tags.length === 0)).toEqual([]);
  });

  it('name only existing tags', () => {
    expect(EMOTION_TAGS).toEqual(expect.arrayContaining(SITUATIONS.flatMap(({ tags }) => tags)));
  });
});

describe('catalog phrases', () => {
  it('match the output of npm run build:catalog', () => {
    expect(catalogTerms).toEqual(expectedTerms);
  });

  it('are short enough to be matched', () => {
    expect(phrases.filter(({ term }) => countWords(term) > MAX_TERM_TOKEN_COUNT)).toEqual([]);
  });

  // Without its stop words, "get even" would match every "get".
  it('do not shrink to a single word when stop words are removed', () => {
    const shrunkPhrases = phrases.filter(
      ({ phrase, term }) => countWords(term) < Math.min(countWords(phrase), 2),
    );

    expect(shrunkPhrases).toEqual([]);
  });

  it('are distinct within a topic after stemming', () => {
    expect(findDuplicates(phrases.map(({ id, term }) => `${id}: ${term}`))).toEqual([]);
  });
});
