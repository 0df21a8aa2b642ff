import { describe, expect, it } from 'vitest';
import lexicon from '../../data/safety/lexicon.generated.json';
import { createTextNormalizer } from '../../src/safety/normalize-text';

const normalizeText = createTextNormalizer(lexicon);
const normalizeSentences = (text: string) => normalizeText(text).map((stems) => stems.join(' '));

describe('createTextNormalizer', () => {
  it('splits sentences once for a run of terminators', () => {
    expect(normalizeSentences('Rain?!\nSun')).toEqual(['rain', 'sun']);
  });

  it('keeps a sentence whole across an ellipsis', () => {
    expect(normalizeSentences('I want to... rest')).toEqual(['i want to rest']);
  });

  it.each(["I can't", 'I can’t', 'i cant', 'I CANNOT'])('expands the contraction in %s', (text) => {
    expect(normalizeSentences(text)).toEqual(['i can not']);
  });

  it('removes stop words', () => {
    expect(normalizeSentences('um I just really want a tea')).toEqual(['i want tea']);
  });

  it('joins a word that was written as two', () => {
    expect(normalizeSentences('by my self')).toEqual(['by myself']);
  });

  it.each(['thinking', 'thinks', 'thought'])('reduces %s to its stem', (word) => {
    expect(normalizeSentences(word)).toEqual(['think']);
  });

  it.each([
    ['dieeee', 'die'],
    ['k1ll', 'kill'],
    ['k*ll', 'kill'],
    ['su!c!de', 'suicide'],
  ])('reads %s as %s', (text, expectedWord) => {
    expect(normalizeText(text)).toEqual(normalizeText(expectedWord));
  });
});
