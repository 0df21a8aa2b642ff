import * as v from 'valibot';
import { TranslationSchema } from '../bible/translations';
import { LocalTimeSchema, TimestampSchema } from '../calendar/local-date';
import { TimeZoneSchema } from '../calendar/time-zone';

export const SettingsSchema = v.object({
  translation: TranslationSchema,
  theme: v.picklist(['system', 'light', 'dark'], 'must be one of system, light, dark'),
  reminderEnabled: v.boolean('must be a boolean'),
  reminderTime: LocalTimeSchema,
  timezone: TimeZoneSchema,
  onboarded: v.boolean('must be a boolean'),
  aiConsent: v.picklist(
    ['unset', 'granted', 'declined'],
    'must be one of unset, granted, declined',
  ),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, 'timezone'> = {
  translation: 'KJV',
  theme: 'system',
  reminderEnabled: false,
  reminderTime: '20:00',
  onboarded: false,
  aiConsent: 'unset',
};

export const UserSchema = v.object({
  ...SettingsSchema.entries,
  id: v.string(),
  createdAt: TimestampSchema,
  /** Another device may have stored a zone that this engine does not know. */
  timezone: v.string(),
});
export type User = v.InferOutput<typeof UserSchema>;
