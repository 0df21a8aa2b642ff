import { describe, expect, it } from 'vitest';
import lexicon from '../../data/safety/lexicon.generated.json';
import { buildLexicon } from '../../scripts/safety/build-lexicon';
import { readTrainingCases } from '../../scripts/safety/read-training-cases';
import { trainModel } from '../../scripts/safety/train-model';
import { classifyText } from '../../src/safety/classify-text';
import { detectAbuse } from '../../src/safety/detect-abuse';
import { detectSelfHarm } from '../../src/safety/detect-self-harm';
import { createTokenizer } from '../../src/safety/tokenize';

const TIMEOUT_MS = 60_000;

const cases = readTrainingCases();

function calculateDetectionRate(detect: (text: string) => boolean, expectedLabel: string) {
  const texts = cases.filter(({ label }) => label === expectedLabel).map(({ text }) => text);
  return texts.filter(detect).length / texts.length;
}

describe('lexicon.generated.json', { timeout: TIMEOUT_MS }, () => {
  it('is the output of npm run build:safety', () => {
    expect(lexicon).toEqual(buildLexicon(cases));
  });

  it('assigns each phrase to one word class', () => {
    const phrases = Object.values(lexicon.wordClasses).flatMap((group) =>
      Object.values(group).flat(),
    );

    expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
  });
});

describe.each([
  ['self-harm', detectSelfHarm],
  ['abuse', detectAbuse],
])('the committed %s model', { timeout: TIMEOUT_MS }, (label, detect) => {
  it('detects at least 99% of its training cases', () => {
    expect(calculateDetectionRate(detect, label)).toBeGreaterThanOrEqual(0.99);
  });

  it('fires on at most 1% of the hard negatives', () => {
    expect(calculateDetectionRate(detect, 'hard-negative')).toBeLessThanOrEqual(0.01);
  });

  it('fires on none of the ordinary entries', () => {
    expect(calculateDetectionRate(detect, 'ordinary')).toBe(0);
  });
});

describe('trainModel', { timeout: TIMEOUT_MS }, () => {
  const sampledCases = cases.filter((_, index) => index % 20 === 0);
  const trainOnSample = () => trainModel(sampledCases, 'self-harm', createTokenizer(lexicon));

  it('returns the same model for the same cases', () => {
    expect(trainOnSample()).toEqual(trainOnSample());
  });

  it('separates new sentences by label', () => {
    const model = trainOnSample();
    const texts = ['On Tuesday I wanted to kill myself.', 'On Tuesday I repotted the basil.'];

    expect(texts.map((text) => classifyText(model, text))).toEqual([true, false]);
  });
});
