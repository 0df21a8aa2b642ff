import { describe, expect, it } from 'vitest';
import { detectAbuse } from '../../src/safety/detect-abuse';

describe('detectAbuse', () => {
  it('detects a statement beside an idiom', () => {
    expect(detectAbuse('It hit me today that he hits me because he can')).toBe(true);
  });

  it('detects abuse in the past', () => {
    expect(detectAbuse('my mum used to beat me')).toBe(true);
  });

  it.each([
    '',
    "It hit me that she's really gone.",
    'My husband beat me at chess.',
    'My toddler slapped me in the face at church.',
    'He has never hit me.',
    'We argued about money and he slept on the sofa.',
    'Did the safeguarding training on abuse.',
  ])('returns false for "%s"', (text) => {
    expect(detectAbuse(text)).toBe(false);
  });
});
