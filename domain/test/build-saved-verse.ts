import { randomUUID } from 'node:crypto';
import type { SavedVerse } from '../src/verses/saved-verse';

export function buildSavedVerse(overrides: Partial<SavedVerse> = {}): SavedVerse {
  return {
    ref: { book: '1 Peter', chapter: 5, verseStart: 7, verseEnd: null },
    writeIds: [randomUUID()],
    note: null,
    savedAt: '2027-01-06T22:50:00.000Z',
    ...overrides,
  };
}
