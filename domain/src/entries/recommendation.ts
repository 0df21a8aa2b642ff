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
});
export type Recommendation = v.InferOutput<typeof RecommendationSchema>;
