import { describe, expect, it } from 'vitest';
import { hashText } from '../../src/safety/feature-hash';
import { createTokenizer, RARE_LABEL } from '../../src/safety/tokenize';

const tokenize = createTokenizer({
  keywords: [],
  otherWords: [],
  keywordStems: ['to'],
  wordClasses: { '@DEATH': { DIE: ['die'] }, '@BENIGN_PHRASE': { IDIOM: ['die to self'] } },
});

const listLabels = (text: string) =>
  tokenize(text).flatMap((tokens) => tokens.map(({ label }) => label));

describe('createTokenizer', () => {
  it('reads the longest phrase as one token', () => {
    expect(listLabels('dying to self')).toEqual([hashText('IDIOM')]);
  });

  it('falls back to shorter tokens for an incomplete phrase', () => {
    expect(listLabels('die to')).toEqual([hashText('DIE'), hashText('to')]);
  });

  it('ends a phrase at a sentence boundary', () => {
    expect(listLabels('Die. To self')).not.toContain(hashText('IDIOM'));
  });

  it('labels a word outside the lexicon as rare', () => {
    expect(listLabels('marmalade')).toEqual([RARE_LABEL]);
  });
});
