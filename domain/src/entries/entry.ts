import * as v from 'valibot';
import { LocalDateSchema, LocalTimeSchema, TimestampSchema } from '../calendar/local-date';
import { createRecordSchema } from '../sync/tombstone';
import { UuidSchema, WriteIdsSchema } from '../sync/write-ids';
import { createTextSchema } from '../text/character-count';
import { JobStateSchema } from '../verses/job-state';
import { EMOTION_TAGS } from './emotion-tags';
import { MoodSchema } from './mood';
import { RECOMMENDATION_COUNT, RecommendationSchema } from './recommendation';

export const MAX_ENTRY_TEXT_LENGTH = 5000;
export const MAX_TAG_COUNT = 5;

export const TagsSchema = v.pipe(
  v.array(v.picklist(EMOTION_TAGS, 'must be one of the 24 emotion tags'), 'must be an array'),
  v.maxLength(MAX_TAG_COUNT, `must have at most ${MAX_TAG_COUNT} items`),
  v.check((tags) => new Set(tags).size === tags.length, 'must not contain duplicates'),
);

export const EntrySchema = v.object({
  /** Equals the first write ID, except in a conflict copy. */
  id: UuidSchema,
  writeIds: WriteIdsSchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  /** localDate and localTime are fixed when the entry is saved, so travel changes neither. */
  localDate: LocalDateSchema,
  localTime: LocalTimeSchema,
  mood: MoodSchema,
  tags: TagsSchema,
  text: createTextSchema(MAX_ENTRY_TEXT_LENGTH),
  isModelEligible: v.boolean('must be a boolean'),
  recState: JobStateSchema,
  /** In rank order. */
  recommendations: v.pipe(
    v.array(RecommendationSchema, 'must be an array'),
    v.maxLength(RECOMMENDATION_COUNT, `must have at most ${RECOMMENDATION_COUNT} items`),
  ),
});
export type Entry = v.InferOutput<typeof EntrySchema>;

/** The part of an entry that verses are chosen from. It does not identify the user. */
export type Reflection = Pick<Entry, 'mood' | 'tags' | 'text'>;

export const EntryTombstoneSchema = v.object({
  id: UuidSchema,
  writeIds: WriteIdsSchema,
  isDeleted: v.literal(true, 'must be true'),
});
export type EntryTombstone = v.InferOutput<typeof EntryTombstoneSchema>;

export const EntryRecordSchema = createRecordSchema(EntrySchema, EntryTombstoneSchema);
export type EntryRecord = Entry | EntryTombstone;

export function hasTextOrTags({ tags, text }: Reflection): boolean {
  return tags.length > 0 || text.trim() !== '';
}

/** True for the second version that the server keeps after concurrent writes to one entry. */
export function isConflictCopy(entry: Entry): boolean {
  return entry.id !== entry.writeIds[0];
}
