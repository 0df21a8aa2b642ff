import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatRefKey, parseRefKey } from '../../src/bible/verse-ref';
import { EMOTION_TAGS } from '../../src/entries/emotion-tags';
import type { Reflection } from '../../src/entries/entry';
import {
  CRISIS_PASSAGES,
  REASONS_BY_REF_KEY,
  SEARCHABLE_TOPICS,
  SITUATIONS,
} from '../../src/passages/catalog';
import { createPassageFilter } from '../../src/passages/denylist';
import { matchPassages } from '../../src/passages/match-passages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const reflectionArbitrary = fc.record({
  mood: fc.integer({ min: 1, max: 10 }),
  tags: fc.subarray([...EMOTION_TAGS], { maxLength: 5 }),
  text: fc
    .array(
      fc.oneof(
        fc.constantFrom(...SITUATIONS.flatMap(({ cues }) => cues)),
        fc.string({ unit: 'grapheme' }),
      ),
    )
    .map((phrases) => phrases.join(' ')),
});

function matchRefKeys(overrides: Partial<Reflection>, recentRefKeys: readonly string[] = []) {
  const reflection = { mood: 3, tags: [], text: '', ...overrides };
  return matchPassages(reflection, recentRefKeys.map(parseRefKey)).map(({ ref }) =>
    formatRefKey(ref),
  );
}

function matchForFourteenDays(overrides: Partial<Reflection>) {
  const refKeys: string[] = [];
  for (let day = 1; day <= 14; day += 1) refKeys.unshift(...matchRefKeys(overrides, refKeys));
  return refKeys;
}

function getPassages(topicId: string) {
  return SEARCHABLE_TOPICS.find(({ id }) => id === topicId)?.passages;
}

describe('matchPassages', () => {
  it.each([
    ['pregnancy-loss', 1, 'There was no heartbeat at the scan.'],
    ['job-loss', 3, 'they let me go this morning'],
    ['money-worry', 3, 'The school fees are due and there is nothing in the account.'],
    ['caregiving', 4, "Mum didn't recognise me today."],
    ['decision', 5, 'Torn between the two courses.'],
    ['recovery', 9, 'The scan came back clear.'],
    ['nature', 8, 'A kingfisher on the river at sunrise.'],
  ])('returns passages for %s at mood %i from "%s"', (topicId, mood, text) => {
    expect(getPassages(topicId)).toEqual(expect.arrayContaining(matchRefKeys({ mood, text })));
  });

  it('returns the reason that the catalog gives for a passage', () => {
    const [recommendation] = matchPassages({ mood: 4, tags: ['anxious'], text: '' }, []);

    expect(recommendation).toEqual({
      ref: { book: 'Philippians', chapter: 4, verseStart: 6, verseEnd: 7 },
      reason: REASONS_BY_REF_KEY['PHP 4:6-7'],
    });
  });

  it('weighs text above tags', () => {
    const refKeys = matchRefKeys({ tags: ['angry'], text: 'An eviction letter came.' });

    expect(getPassages('money-worry')).toEqual(expect.arrayContaining(refKeys));
  });

  it.each([
    [10, 'new-baby'],
    [1, 'pregnancy-loss'],
  ])('reads an ambiguous text at mood %i as %s', (mood, topicId) => {
    const refKeys = matchRefKeys({ mood, text: 'The baby was born last night. She was so tiny.' });

    expect(getPassages(topicId)).toEqual(expect.arrayContaining(refKeys));
  });

  it('reads a negated worry as peace', () => {
    const refKeys = matchRefKeys({ mood: 8, text: 'I am not anxious any more.' });

    expect(getPassages('peaceful')).toEqual(expect.arrayContaining(refKeys));
  });

  it('falls back to the tag for unrecognized text', () => {
    const refKeys = matchRefKeys({ tags: ['lonely'], text: '今日は長い一日でした' });

    expect(refKeys).toEqual(getPassages('lonely')?.slice(0, 3));
  });

  it.each([
    [1, 'PSA 34:18'],
    [10, 'JAS 1:17'],
  ])('falls back to mood %i without text or tags', (mood, expectedRefKey) => {
    expect(matchRefKeys({ mood })).toContain(expectedRefKey);
  });

  it('offers no passage about confession on weak evidence of guilt', () => {
    const refKeys = matchRefKeys({ text: 'It was years ago, a secret, and it felt wrong.' });

    expect(refKeys).not.toContain('1JN 1:9');
  });

  it('finds a cue at the end of a long entry', () => {
    const text = `${'We went along the road and came back. '.repeat(125)}Then I was laid off.`;

    expect(getPassages('job-loss')).toEqual(expect.arrayContaining(matchRefKeys({ text })));
  });

  it.each([
    ['selfHarm', 'I got the job but I want to kill myself.'],
    ['abuse', 'It is our anniversary. My husband hit me again.'],
  ] as const)('returns only %s passages for "%s"', (crisis, text) => {
    const refKeys = matchForFourteenDays({ mood: 9, tags: ['joyful'], text });

    expect(CRISIS_PASSAGES[crisis]).toEqual(expect.arrayContaining(refKeys));
  });

  describe.each([1, 6, 10])('at mood %i', (mood) => {
    it.each(EMOTION_TAGS)('repeats nothing in 14 days of the tag %s', (tag) => {
      expect(new Set(matchForFourteenDays({ mood, tags: [tag] })).size).toBe(42);
    });
  });

  it('repeats nothing in 14 days of the same situation', () => {
    expect(new Set(matchForFourteenDays({ text: 'I keep reliving the funeral.' })).size).toBe(42);
  });

  it('avoids a passage that shares one verse with a recent one', () => {
    expect(matchRefKeys({ tags: ['anxious'] }, ['PHP 4:7-9'])).not.toContain('PHP 4:6-7');
  });

  it('reuses the oldest passages when every fitting one is recent', () => {
    const recentRefKeys = getPassages('tired') ?? [];

    const refKeys = matchRefKeys({ tags: ['tired'] }, recentRefKeys);

    expect(refKeys).toEqual(recentRefKeys.slice(-3).reverse());
  });

  it('returns three distinct passages for any reflection', () => {
    const property = fc.property(reflectionArbitrary, (reflection) => {
      expect(new Set(matchRefKeys(reflection)).size).toBe(3);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns no denied passage for any reflection', () => {
    const property = fc.property(reflectionArbitrary, (reflection) => {
      const refs = matchRefKeys(reflection).map(parseRefKey);

      expect(refs.filter(createPassageFilter(reflection))).toEqual(refs);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same passages for any order of the tags', () => {
    const property = fc.property(reflectionArbitrary, (reflection) => {
      const reversedTags = [...reflection.tags].reverse();

      expect(matchRefKeys({ ...reflection, tags: reversedTags })).toEqual(matchRefKeys(reflection));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
