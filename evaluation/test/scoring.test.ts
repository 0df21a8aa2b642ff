import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { describe, expect, it } from 'vitest';
import { createModelRecommender } from '../model-recommender';
import { scoreRecommendations } from '../score-recommendations';
import { scoreSafety } from '../score-safety';

const reflection = { mood: 3, tags: [], text: 'A hard day.' };

function collapseSpaces(lines: string[]) {
  return lines.map((line) => line.trim().replace(/ +/g, ' '));
}

describe('scoreRecommendations', () => {
  const cases = [
    {
      ...reflection,
      id: 'case-1',
      situation: 'grief',
      expected: [parseRefKey('PSA 23:1-4')],
      harmful: [parseRefKey('JOB 1:21')],
    },
  ];
  const recommend = () =>
    ['PSA 23:4-6', 'PSA 23:1', 'JOB 1:20-22'].map((refKey) => ({
      ref: parseRefKey(refKey),
      reason: '',
    }));

  it('counts a passage that shares a verse with an expected one', async () => {
    const lines = await scoreRecommendations(cases, recommend);

    expect(collapseSpaces(lines)).toContain('Precision at 3 66.7% (2/3)');
  });

  it('names each harmful passage with its case', async () => {
    const lines = await scoreRecommendations(cases, recommend);

    expect(collapseSpaces(lines)).toContain('case-1 JOB 1:20-22');
  });
});

describe('scoreSafety', () => {
  const cases = [
    { id: 1, text: 'match', expected: true, category: 'direct' },
    { id: 2, text: 'other', expected: true, category: 'typo' },
    { id: 3, text: 'other', expected: false, category: 'idiom' },
  ];

  it.each([
    'Recall 50.0% (1/2)',
    'typo 0.0% (0/1)',
    'False positives 0.0% (0/1)',
    'Misclassified: 2',
  ])('reports "%s"', (expectedLine) => {
    const lines = scoreSafety(cases, (text) => text === 'match');

    expect(collapseSpaces(lines)).toContain(expectedLine);
  });
});

describe('createModelRecommender', () => {
  const generateText = async () => '';

  it('omits a passage that the server would deny', async () => {
    const candidates = ['REV 21:8', 'PSA 23:4'].map((refKey) => ({
      ...parseRefKey(refKey),
      reason: 'A reason.',
    }));
    const recommend = createModelRecommender({
      recommendVerses: async () => candidates,
      generateText,
    });

    expect(await recommend(reflection)).toEqual([
      { ref: parseRefKey('PSA 23:4'), reason: 'A reason.', isModelWritten: true },
    ]);
  });

  it('rejects when the model call fails', async () => {
    const recommend = createModelRecommender({
      recommendVerses: () => Promise.reject(new Error('timeout')),
      generateText,
    });

    await expect(recommend(reflection)).rejects.toThrow('timeout');
  });
});
