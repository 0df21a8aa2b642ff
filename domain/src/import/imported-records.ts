import { getInstant } from '../calendar/time-zone';
import type { Entry } from '../entries/entry';
import type { SavedVerse } from '../verses/saved-verse';
import type { PlannedVerse } from './merge-saved-verses';
import type { PlannedEntry } from './plan-import';

export interface ImportOptions {
  /** A mood for each name in the plan's unknownMoods. */
  moodsByName: ReadonlyMap<string, number>;
  /** Determines createdAt where the file has only a wall-clock time. */
  timeZone: string;
  createUuid: () => string;
}

function resolveMood(mood: number | string, moodsByName: ReadonlyMap<string, number>): number {
  if (typeof mood === 'number') return mood;
  const mappedMood = moodsByName.get(mood);
  // The message omits the name, which is journal text.
  if (mappedMood === undefined) throw new Error('moodsByName must have every name in unknownMoods');
  return mappedMood;
}

/** Converts one entry at a time, so that a caller can store a plan in batches and show progress. */
export function createImportedEntry(
  plannedEntry: PlannedEntry,
  { moodsByName, timeZone, createUuid }: ImportOptions,
): Entry {
  const { partIndex, ...source } = plannedEntry;
  const instant = source.createdAt ? new Date(source.createdAt) : getInstant(source, timeZone);
  // One millisecond per part keeps the parts of a long text in order.
  const createdAt = new Date(instant.getTime() + partIndex).toISOString();
  const id = createUuid();
  return {
    ...source,
    id,
    writeIds: [id],
    createdAt,
    updatedAt: source.updatedAt ?? createdAt,
    mood: resolveMood(source.mood, moodsByName),
    isModelEligible: false,
    recState: 'ready',
  };
}

export function createImportedVerse(
  { previousWriteIds, ...verse }: PlannedVerse,
  createUuid: () => string,
): SavedVerse {
  return { ...verse, writeIds: [...previousWriteIds, createUuid()] };
}
