import * as v from 'valibot';
import { VerseRefSchema } from '../bible/verse-ref';
import { LocalDateSchema } from '../calendar/local-date';
import { MoodSchema } from '../entries/mood';
import { JobStateSchema } from './job-state';
import { SettingIndexSchema } from './story-settings';

export const DailyVerseSchema = v.object({
  localDate: LocalDateSchema,
  state: JobStateSchema,
  /** Null until state is ready. */
  ref: v.nullable(VerseRefSchema),
  moodContext: v.nullable(MoodSchema),
  settingIndex: SettingIndexSchema,
});
export type DailyVerse = v.InferOutput<typeof DailyVerseSchema>;
