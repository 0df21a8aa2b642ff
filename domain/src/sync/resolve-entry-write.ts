import type { Entry, EntryRecord, Reflection } from '../entries/entry';
import { isTombstone } from './tombstone';
import { includesAllWriteIds } from './write-ids';

/**
 * Compares write with rows, the stored records that share its first write ID. Returns the record
 * to store under its own id, or null when write is a repeat.
 */
export function resolveEntryWrite(
  rows: readonly EntryRecord[],
  write: EntryRecord,
): EntryRecord | null {
  if (rows.some((row) => includesAllWriteIds(row.writeIds, write.writeIds))) return null;

  const ancestor = rows.find((row) => includesAllWriteIds(write.writeIds, row.writeIds));
  if (ancestor) return replaceRow(ancestor, write);

  const isIdTaken = rows.some((row) => row.id === write.id);
  return isIdTaken ? { ...write, id: write.writeIds.at(-1) ?? write.id } : write;
}

function replaceRow(row: EntryRecord, write: EntryRecord): EntryRecord {
  if (isTombstone(row) || isTombstone(write) || !hasCurrentJobState(row, write)) {
    return { ...write, id: row.id };
  }
  return { ...write, id: row.id, recState: row.recState, recommendations: row.recommendations };
}

/** The recommendation job appends no write ID, so a write can predate the row's job state. */
function hasCurrentJobState(row: Entry, write: Entry): boolean {
  const isRowPendingOrAnswered =
    row.recState === 'pending' || (row.recState === 'ready' && row.recommendations.length > 0);
  return (
    row.isModelEligible &&
    isRowPendingOrAnswered &&
    write.recState !== 'ready' &&
    isSameReflection(row, write)
  );
}

export function isSameReflection(first: Reflection, second: Reflection): boolean {
  return (
    first.mood === second.mood &&
    first.text === second.text &&
    first.tags.length === second.tags.length &&
    first.tags.every((tag) => second.tags.includes(tag))
  );
}
