import { formatRefKey } from '../bible/verse-ref';
import type { ExportedVerse } from '../export/journal-json';
import { joinNotes } from '../sync/joined-note';
import { isTombstone } from '../sync/tombstone';
import type { SavedVerseRecord } from '../verses/saved-verse';

export interface PlannedVerse extends ExportedVerse {
  /** Write IDs of the journal's record or tombstone that this verse replaces. */
  previousWriteIds: string[];
}

/** Returns the verses to write: those that are not saved, and those whose note gains text. */
export function mergeSavedVerses(
  importedVerses: readonly ExportedVerse[],
  journalRecords: readonly SavedVerseRecord[],
): PlannedVerse[] {
  const recordsByRefKey = new Map(
    journalRecords.map((record) => [formatRefKey(record.ref), record]),
  );
  const plannedByRefKey = new Map<string, PlannedVerse>();
  for (const importedVerse of importedVerses) {
    const refKey = formatRefKey(importedVerse.ref);
    const record = recordsByRefKey.get(refKey);
    const currentVerse = plannedByRefKey.get(refKey) ?? (isTombstone(record) ? undefined : record);
    const note = joinNotes(currentVerse?.note ?? null, importedVerse.note);
    if (currentVerse?.note === note) continue;

    const { ref, savedAt } = currentVerse ?? importedVerse;
    plannedByRefKey.set(refKey, { ref, note, savedAt, previousWriteIds: record?.writeIds ?? [] });
  }
  return [...plannedByRefKey.values()];
}
