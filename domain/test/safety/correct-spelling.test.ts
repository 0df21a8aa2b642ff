import { describe, expect, it } from 'vitest';
import { createSpellingCorrector } from '../../src/safety/correct-spelling';

const correctSpelling = createSpellingCorrector({
  keywords: ['myself', 'life', 'live', 'living', 'kill', 'rope'],
  otherWords: ['loving'],
});

describe('createSpellingCorrector', () => {
  it.each([
    ['a transposed', 'mysefl'],
    ['an omitted', 'myslf'],
    ['an inserted', 'myseldf'],
    ['a substituted', 'myselg'],
  ])('corrects %s letter', (_, word) => {
    expect(correctSpelling(word)).toEqual(['myself']);
  });

  it('prefers the earlier keyword', () => {
    expect(correctSpelling('lie')).toEqual(['life']);
  });

  it('splits two joined keywords', () => {
    expect(correctSpelling('killmyself')).toEqual(['kill', 'myself']);
  });

  it('keeps a known word that resembles a keyword', () => {
    expect(correctSpelling('loving')).toEqual(['loving']);
  });

  it('keeps a word that differs from a short keyword by a new letter', () => {
    expect(correctSpelling('robe')).toEqual(['robe']);
  });

  it('keeps a word that is two edits from a keyword', () => {
    expect(correctSpelling('mysalt')).toEqual(['mysalt']);
  });
});
