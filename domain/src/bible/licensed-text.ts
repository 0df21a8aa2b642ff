import * as v from 'valibot';
import { TimestampSchema } from '../calendar/local-date';
import { LicensedTranslationSchema } from './translations';
import { VerseRefSchema } from './verse-ref';

export const LicensedTextSchema = v.object({
  ref: VerseRefSchema,
  translation: LicensedTranslationSchema,
  text: v.string(),
  copyright: v.string(),
  fetchedAt: TimestampSchema,
});
export type LicensedText = v.InferOutput<typeof LicensedTextSchema>;
