import * as v from 'valibot';
import { VerseRefSchema } from '../bible/verse-ref';
import { TimestampSchema } from '../calendar/local-date';
import { createRecordSchema } from '../sync/tombstone';
import { WriteIdsSchema } from '../sync/write-ids';

export const MAX_NOTE_LENGTH = 1000;

export const SavedVerseSchema = v.object({
  ref: VerseRefSchema,
  writeIds: WriteIdsSchema,
  /** A note joined after a conflict may exceed MAX_NOTE_LENGTH until it is next edited. */
  note: v.nullable(v.string('must be a string or null')),
  savedAt: TimestampSchema,
});
export type SavedVerse = v.InferOutput<typeof SavedVerseSchema>;

const SavedVerseTombstoneSchema = v.object({
  ref: VerseRefSchema,
  writeIds: WriteIdsSchema,
  isDeleted: v.literal(true, 'must be true'),
});

export const SavedVerseRecordSchema = createRecordSchema(
  SavedVerseSchema,
  SavedVerseTombstoneSchema,
);
export type SavedVerseRecord = v.InferOutput<typeof SavedVerseRecordSchema>;
