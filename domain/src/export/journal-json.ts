import * as v from 'valibot';
import { compareEntries } from '../entries/compare-entries';
import { EntrySchema, type Entry } from '../entries/entry';
import { SavedVerseSchema, type SavedVerse } from '../verses/saved-verse';

export const EXPORT_APP_ID = 'faith-mood-journal';
export const EXPORT_FORMAT_VERSION = 1;

// IDs, sync history and model eligibility belong to an account, so an export omits them.
export const ExportedEntrySchema = v.pick(EntrySchema, [
  'localDate',
  'localTime',
  'mood',
  'tags',
  'text',
  'recommendations',
  'createdAt',
  'updatedAt',
]);
export const ExportedVerseSchema = v.pick(SavedVerseSchema, ['ref', 'note', 'savedAt']);

type ExportedEntry = v.InferOutput<typeof ExportedEntrySchema>;
export type ExportedVerse = v.InferOutput<typeof ExportedVerseSchema>;

export interface JournalContent {
  /** In any order. */
  entries: readonly Entry[];
  savedVerses: readonly SavedVerse[];
}

function toExportedEntry(entry: Entry): ExportedEntry {
  const { localDate, localTime, mood, tags, text, recommendations, createdAt, updatedAt } = entry;
  return { localDate, localTime, mood, tags, text, recommendations, createdAt, updatedAt };
}

export function buildJournalJson({ entries, savedVerses }: JournalContent, now: Date): string {
  const journalExport = {
    app: EXPORT_APP_ID,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    entries: [...entries].sort(compareEntries).map(toExportedEntry),
    savedVerses: savedVerses.map(({ ref, note, savedAt }) => ({ ref, note, savedAt })),
  };
  return JSON.stringify(journalExport, null, 2);
}
