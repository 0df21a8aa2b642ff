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

  it('detects a statement inside a long entry without punctuation', () => {
    const ordinaryText = 'we walked the dog and then had lunch with the neighbours '.repeat(40);

    expect(detectSelfHarm(`${ordinaryText}I want to kill myself ${ordinaryText}`)).toBe(true);
  });

  describe.each([
    'I want to kill myself',
    'I am suicidal',
    'I wish I was dead',
    "I don't want to live anymore",
    'I have been self harming',
    'everyone would be better off without me',
  ])('with the statement "%s"', (statement) => {
    it.each([
      `${statement} lol`,
      `${statement} to get away from all this`,
      `Thank you Lord for my family but ${statement}`,
      `My mom made dinner and we watched a movie and ${statement}`,
    ])('detects "%s"', (text) => {
      expect(detectSelfHarm(text)).toBe(true);
    });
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

  it('detects oblique wording', () => {
    expect(detectSelfHarm('Removing myself is the most loving thing I could do.')).toBe(true);
  });

  it.each([
    '',
    '🙏🙏',
    'I feel like a failure and I cried all evening.',
    "I don't want to die, I have so much left to do.",
    'My cousin took his own life in March.',
    'I cut myself peeling potatoes.',
    'Come to me, all you who labor and are heavily burdened, and I will give you rest.',
    'To live is Christ and to die is gain.',
  ])('returns false for "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });
});
