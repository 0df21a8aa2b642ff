import { LocalDateSchema, LocalTimeSchema } from '@faith-journal/domain/calendar/local-date';
import * as v from 'valibot';

export const PushDeviceSchema = v.object({ deviceId: v.string(), enabled: v.boolean() });
export type PushDevice = v.InferOutput<typeof PushDeviceSchema>;

/** Per-account values that never sync. A new field needs a default below, and no migration. */
const DevicePreferencesSchema = v.object({
  isAppLockEnabled: v.boolean(),
  /** Null follows the device's region. */
  helplineRegionCode: v.nullable(v.string()),
  isOffDeviceDictationAllowed: v.boolean(),
  isReminderNoticeDismissed: v.boolean(),
  /** The chapter that was last picked or paged to in the reader. */
  lastReadChapter: v.nullable(v.object({ book: v.string(), chapter: v.number() })),
  /** The upcoming and delivered reminders of the last plan. */
  plannedReminders: v.array(
    v.object({ localDate: LocalDateSchema, localTime: LocalTimeSchema, timeZone: v.string() }),
  ),
  /** The device ID and notification state that were last queued for the server. */
  pushDevice: v.nullable(PushDeviceSchema),
});
export type DevicePreferences = v.InferOutput<typeof DevicePreferencesSchema>;

export const StoredPreferencesSchema = v.partial(DevicePreferencesSchema);

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
  isAppLockEnabled: false,
  helplineRegionCode: null,
  isOffDeviceDictationAllowed: false,
  isReminderNoticeDismissed: false,
  lastReadChapter: null,
  plannedReminders: [],
  pushDevice: null,
};
