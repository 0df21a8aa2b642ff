import { MIN_MOOD } from '@faith-journal/domain/entries/mood';
import tokens from './data/tokens.json';

export type MoodPalette = (typeof tokens.moods)[number];

export const MOOD_PALETTES: readonly MoodPalette[] = tokens.moods;

/** Text on the sky is white up to this mood, and dark above it. */
export const MAX_DARK_SKY_MOOD = 5;

/** Rounds a fractional mood, such as a daily average, to the nearest palette. */
export function getMoodPalette(mood: number): MoodPalette {
  const palette = MOOD_PALETTES[Math.round(mood) - MIN_MOOD];
  if (!palette) throw new Error(`mood must be from 1 to 10, received ${mood}`);
  return palette;
}
