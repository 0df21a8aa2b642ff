import { SavedVerseSchema } from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';

export const NoteDraftSchema = v.object({
  /** The version that the editor opened. */
  baseVerse: SavedVerseSchema,
  /** May exceed MAX_NOTE_LENGTH. */
  text: v.string(),
});
export type NoteDraft = v.InferOutput<typeof NoteDraftSchema>;
