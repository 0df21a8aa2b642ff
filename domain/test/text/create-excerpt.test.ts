import { describe, expect, it } from 'vitest';
import { createExcerpt } from '../../src/text/create-excerpt';

describe('createExcerpt', () => {
  it('joins lines with one space', () => {
    expect(createExcerpt('\nFirst line\n\nSecond line ')).toBe('First line Second line');
  });

  it.each(['a', '🙏'])(
    'ends a long text of "%s" with an ellipsis after 200 characters',
    (character) => {
      expect(createExcerpt(character.repeat(201))).toBe(`${character.repeat(200)}…`);
    },
  );
});
