import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { countCharacters, createTextSchema } from '../../src/text/character-count';

describe('countCharacters', () => {
  it.each([
    ['', 0],
    ['amen', 4],
    ['🙏', 1],
    ['e\u0301', 2],
    ['\ud83d', 1],
  ])('counts %j as %i', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('createTextSchema', () => {
  it('reports the count without the text', () => {
    const { issues } = v.safeParse(createTextSchema(3), 'private');

    expect(issues?.[0].message).toBe('must have at most 3 characters, received 7');
  });
});
