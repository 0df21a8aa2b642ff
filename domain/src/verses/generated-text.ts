import * as v from 'valibot';
import { VerseRefSchema } from '../bible/verse-ref';
import { LocalDateSchema } from '../calendar/local-date';
import { JobStateSchema } from './job-state';
import { SettingIndexSchema } from './story-settings';

/** The model writes this where it quotes; the app renders the Bible text in its position. */
export const VERSE_PLACEHOLDER = '{{verse}}';

export const GENERATED_TEXT_KINDS = ['story', 'study', 'prayer'] as const;
export type GeneratedTextKind = (typeof GENERATED_TEXT_KINDS)[number];

export const GeneratedTextKeySchema = v.object({
  localDate: LocalDateSchema,
  ref: VerseRefSchema,
  kind: v.picklist(GENERATED_TEXT_KINDS, 'must be one of story, study, prayer'),
});
export type GeneratedTextKey = v.InferOutput<typeof GeneratedTextKeySchema>;

export const GeneratedTextSchema = v.object({
  ...GeneratedTextKeySchema.entries,
  state: JobStateSchema,
  /** Null until state is ready. */
  text: v.nullable(v.string()),
  settingIndex: SettingIndexSchema,
});
export type GeneratedText = v.InferOutput<typeof GeneratedTextSchema>;
