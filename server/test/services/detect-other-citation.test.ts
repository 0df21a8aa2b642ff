import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { describe, expect, it } from 'vitest';
import { detectOtherCitation } from '../../src/services/detect-other-citation';

const REF = parseRefKey('MAT 11:28-29');

describe('detectOtherCitation', () => {
  it.each([
    'Paul says the same in Romans 8:28.',
    'She thought of Psalm 23.',
    'Compare Phil. 4:6.',
    'It echoes John 3:99.',
    'We see this in John 3.',
    'Mark 4 tells of a storm.',
    'Read Matthew 11:28-30.',
    'Read Matthew 11:28, 30.',
    'The thought ends in verse 30.',
    'Verses 28-30 form one thought.',
    'It runs from verse 28 to 30.',
    'Compare verses 28, 29, and 30.',
  ])('detects the citation in "%s"', (text) => {
    expect(detectOtherCitation(text, REF)).toBe(true);
  });

  it.each([
    'Matthew 11:28-29 is an invitation.',
    'Matthew 11:29 continues it.',
    'It closes Matthew 11.',
    'The invitation is in verse 28.',
    'Verses 28 and 29 form one thought.',
    'Matthew wrote for people who knew Isaiah.',
    'She lost her job 3 weeks ago.',
    'She gave Mark 3 apples.',
    'Ruth, 34, drove the bus.',
    'John, Ruth and Mark met at 6:30.',
  ])('finds no other citation in "%s"', (text) => {
    expect(detectOtherCitation(text, REF)).toBe(false);
  });

  it.each([
    ['Psalm 117:1-2', 'PSA 117:1-2'],
    ['Jude 24', 'JUD 1:24'],
    ['Jude 1', 'JUD 1:24'],
    ['1 John 4:18', '1JN 4:18'],
    ['Song of Solomon 2:4', 'SNG 2:4'],
  ])('accepts "%s" as a citation of %s', (citation, refKey) => {
    expect(detectOtherCitation(`We read it in ${citation}.`, parseRefKey(refKey))).toBe(false);
  });
});
