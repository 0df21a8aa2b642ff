import type { Valence } from './emotion-tags';

const MAX_NEGATIVE_MOOD = 4;
const MIN_POSITIVE_MOOD = 7;

export function getMoodValence(mood: number): Valence {
  if (mood <= MAX_NEGATIVE_MOOD) return 'negative';
  return mood >= MIN_POSITIVE_MOOD ? 'positive' : 'neutral';
}
