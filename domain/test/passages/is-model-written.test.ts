import { expect, it } from 'vitest';
import { isModelWritten } from '../../src/passages/is-model-written';
import { matchPassages } from '../../src/passages/match-passages';
import { buildEntry } from '../build-entry';

const [recommendation] = matchPassages(buildEntry(), []);

it('returns false for a recommendation of the matcher', () => {
  expect(isModelWritten(recommendation)).toBe(false);
});

it('returns true for a catalog passage with another reason', () => {
  expect(isModelWritten({ ...recommendation, reason: 'For the long wait' })).toBe(true);
});
