import * as v from 'valibot';

/** A deletion is a write without content: it keeps the record's IDs and nothing else. */
export function isTombstone(record: unknown): record is { isDeleted: true } {
  return typeof record === 'object' && record !== null && 'isDeleted' in record;
}

/** Unlike v.union, selects one schema first, so that an issue's path names the invalid field. */
export function createRecordSchema<Content, Tombstone>(
  contentSchema: v.GenericSchema<Content>,
  tombstoneSchema: v.GenericSchema<Tombstone>,
): v.GenericSchema<Content | Tombstone> {
  return v.lazy((input) => (isTombstone(input) ? tombstoneSchema : contentSchema));
}
