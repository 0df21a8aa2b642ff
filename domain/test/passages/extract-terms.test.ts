import { describe, expect, it } from 'vitest';
import { extractTerms, tokenizeClauses } from '../../src/passages/extract-terms';

describe('tokenizeClauses', () => {
  it.each([
    ['MY MUM', 'our mother'],
    ['can’t sleep', 'could not sleep'],
    ['no one called', 'nobody calls'],
    ['the rent is really due', 'rent due'],
  ])('gives "%s" the tokens of "%s"', (text, equivalentText) => {
    expect(tokenizeClauses(text)).toEqual(tokenizeClauses(equivalentText));
  });

  it('keeps an unstemmed word distinct from a word with the same stem', () => {
    expect(tokenizeClauses('finals')).not.toEqual(tokenizeClauses('finally'));
  });
});

describe('extractTerms', () => {
  it.each([
    'I am not afraid any more',
    "I don't feel afraid",
    'no longer afraid',
    'not sad or afraid',
  ])('does not affirm the negated word in "%s"', (text) => {
    expect(extractTerms(text).affirmedTerms).not.toContain('afraid');
  });

  it.each([
    'I have never been so afraid',
    "I can't stop feeling afraid",
    'Calm? No. Afraid.',
    'I was not afraid then but I am afraid now',
  ])('affirms the word in "%s"', (text) => {
    expect(extractTerms(text).affirmedTerms).toContain('afraid');
  });

  it('forms no term across a sentence boundary', () => {
    expect(extractTerms('I got lost. My job is fine.').terms).not.toContain('lost job');
  });
});
