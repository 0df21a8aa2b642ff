import * as v from 'valibot';

export const MIN_MOOD = 1;
export const MAX_MOOD = 10;

const MOOD_LABELS = [
  'In the depths',
  'Very low',
  'Struggling',
  'A bit low',
  'Okay',
  'Steady',
  'Good',
  'Very good',
  'Wonderful',
  'Overflowing',
];

export const MoodSchema = v.pipe(
  v.number('must be a number'),
  v.check(
    (mood) => Number.isInteger(mood) && mood >= MIN_MOOD && mood <= MAX_MOOD,
    (issue) => `must be an integer from ${MIN_MOOD} to ${MAX_MOOD}, received ${issue.input}`,
  ),
);

/** Rounds a fractional mood, such as a daily average, to the nearest label. */
export function getMoodLabel(mood: number): string {
  const label = MOOD_LABELS[Math.round(mood) - MIN_MOOD];
  if (!label) throw new Error(`mood must be from ${MIN_MOOD} to ${MAX_MOOD}, received ${mood}`);
  return label;
}
