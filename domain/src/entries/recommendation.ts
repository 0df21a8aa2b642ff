import * as v from 'valibot';
import { VerseRefSchema } from '../bible/verse-ref';
import { createTextSchema } from '../text/character-count';

export const RECOMMENDATION_COUNT = 3;
export const MAX_REASON_LENGTH = 140;
/** A passage recommended within this many days is avoided. */
export const REPEAT_WINDOW_DAYS = 14;

export const RecommendationSchema = v.object({
  ref: VerseRefSchema,
  reason: createTextSchema(MAX_REASON_LENGTH),
  /** Set by the server when reason came from the model, and absent for the matcher's. */
  isModelWritten: v.optional(v.literal(true, 'must be true or absent')),
});
export type Recommendation = v.InferOutput<typeof RecommendationSchema>;
