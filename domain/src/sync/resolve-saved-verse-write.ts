import type { SavedVerseRecord } from '../verses/saved-verse';
import { joinNotes } from './joined-note';
import { isTombstone } from './tombstone';
import { includesAllWriteIds } from './write-ids';

/**
 * Compares write with row, the stored record of the same reference. Returns the record to store,
 * which is row itself when write is a repeat.
 */
export function resolveSavedVerseWrite(
  row: SavedVerseRecord | undefined,
  write: SavedVerseRecord,
): SavedVerseRecord {
  if (!row) return write;
  if (includesAllWriteIds(row.writeIds, write.writeIds)) return row;
  if (includesAllWriteIds(write.writeIds, row.writeIds)) return write;

  const writeIds = [...new Set([...row.writeIds, ...write.writeIds])];
  if (isTombstone(row)) return { ...write, writeIds };
  if (isTombstone(write)) return { ...row, writeIds };
  return { ...row, writeIds, note: joinNotes(row.note, write.note) };
}
