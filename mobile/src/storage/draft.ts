import { EntrySchema } from '@faith-journal/domain/entries/entry';
import { UuidSchema } from '@faith-journal/domain/sync/write-ids';
import * as v from 'valibot';

export const DraftSchema = v.object({
  ...v.pick(EntrySchema, ['localDate', 'mood', 'tags']).entries,
  /** May exceed MAX_ENTRY_TEXT_LENGTH: the limit applies on save. */
  text: v.string(),
  entryId: UuidSchema,
  /** The ID that saving appends to writeIds. Equals entryId for a new entry. */
  writeId: UuidSchema,
  /** The version that the editor opened, or null for a new entry. */
  baseEntry: v.nullable(EntrySchema),
});
export type Draft = v.InferOutput<typeof DraftSchema>;
