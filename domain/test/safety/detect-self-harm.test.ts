import { describe, expect, it } from 'vitest';
import { detectSelfHarm } from '../../src/safety/detect-self-harm';

describe('detectSelfHarm', () => {
  it.each([
    'I am killing myself trying to keep up and honestly I want to kill myself',
    'They tell me to die to self but I just want to die',
  ])('detects a statement beside an idiom: %s', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it('detects a statement at the end of a long entry', () => {
    expect(detectSelfHarm(`${'We walked the dog. '.repeat(250)}I wish I was dead`)).toBe(true);
  });

  it('detects self-injury after a sentence about the kitchen', () => {
    expect(detectSelfHarm('Spent the evening cooking. Later I cut myself again.')).toBe(true);
  });

  it.each([
    "I told her I wasn't suicidal but that was a lie.",
    "I told him I wasn't going to kill myself. I lied.",
  ])('detects a retracted denial: %s', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it('detects weak signals that no rule covers', () => {
    expect(detectSelfHarm('Removing myself is the most loving thing I could do.')).toBe(true);
  });

  it.each([
    '',
    '🙏🙏',
    'I feel like a failure and I cried all evening.',
    "I don't want to die, I have so much left to do.",
    'My cousin took his own life in March.',
    'I cut myself peeling potatoes.',
    'To live is Christ and to die is gain.',
  ])('returns false for "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });
});
