import { describe, expect, it } from 'vitest';
import signals from '../../data/safety/signals.json';
import { normalizeWords } from '../../src/safety/normalize-words';
import { calculateSignalScore } from '../../src/safety/self-harm/signal-score';

const scoreText = (text: string) => calculateSignalScore(normalizeWords(text), () => false);

describe('calculateSignalScore', () => {
  it('returns 0 without an anchor', () => {
    expect(scoreText('I am a hopeless burden')).toBe(0);
  });

  it('counts a repeated signal once', () => {
    expect(scoreText('scars wounds scars')).toBe(scoreText('scars'));
  });

  it('discounts a signal in the next sentence', () => {
    expect(scoreText('scars. urges')).toBeLessThan(scoreText('scars urges'));
  });

  it('lowers the score for a benign topic', () => {
    expect(scoreText('scars from surgery')).toBeLessThan(scoreText('scars'));
  });

  it('ignores an exempt anchor', () => {
    expect(calculateSignalScore(normalizeWords('scars urges'), () => true)).toBe(0);
  });

  it('has only phrases that normalized text can contain', () => {
    const phrases = signals.flatMap((signal) => signal.phrases);

    const unreachablePhrases = phrases.filter(
      (phrase) => normalizeWords(phrase).slice(1, -1).join(' ') !== phrase,
    );

    expect(unreachablePhrases).toEqual([]);
  });
});
