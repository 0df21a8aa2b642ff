import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCharacters } from '../../src/text/character-count';
import { splitText } from '../../src/text/split-text';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'é', ' ', '\n', '🙏'),
  size: 'medium',
});

describe('splitText', () => {
  it('splits between words', () => {
    expect(splitText('grace upon grace', 12)).toEqual(['grace upon ', 'grace']);
  });

  it('counts a surrogate pair as one character', () => {
    expect(splitText('🙏🙏🙏', 2)).toEqual(['🙏🙏', '🙏']);
  });

  it('returns one part for an empty text', () => {
    expect(splitText('', 5)).toEqual(['']);
  });

  it('loses no character', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(splitText(text, 7).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });

  it('keeps every part within maxLength', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(Math.max(...splitText(text, 7).map(countCharacters))).toBeLessThanOrEqual(7);
      }),
      { seed: 1 },
    );
  });
});
