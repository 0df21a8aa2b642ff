import { describe, expect, it } from 'vitest';
import { EMOTION_TAGS, getTagLabel, getTagValence } from '../../src/entries/emotion-tags';

describe('emotion tags', () => {
  it('has 24 distinct tags', () => {
    expect(new Set(EMOTION_TAGS).size).toBe(24);
  });

  it.each([
    ['grateful', 'positive'],
    ['tired', 'neutral'],
    ['lonely', 'negative'],
  ] as const)('classifies %s as %s', (tag, expected) => {
    expect(getTagValence(tag)).toBe(expected);
  });

  it('capitalizes the label', () => {
    expect(getTagLabel('hopeful')).toBe('Hopeful');
  });
});
