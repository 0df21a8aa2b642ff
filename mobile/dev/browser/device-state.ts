import { LocalDateSchema, LocalTimeSchema } from '@faith-journal/domain/calendar/local-date';
import * as v from 'valibot';
import { DEFAULT_USER_ID } from '../api/fake-credential';

/** The localStorage key through which the preview page and tests control the fakes. */
export const DEVICE_STATE_KEY = 'deviceState';

const PermissionSchema = v.fallback(
  v.picklist(['undetermined', 'granted', 'denied']),
  'undetermined',
);

const ReminderSchema = v.object({
  localDate: LocalDateSchema,
  localTime: LocalTimeSchema,
  timeZone: v.string(),
});

/** The simulated phone. A missing or invalid field takes the value of a new phone. */
const DeviceStateSchema = v.object({
  /** The Apple account. Changing it revokes the credential of the previous one. */
  userId: v.fallback(v.string(), DEFAULT_USER_ID),
  isSignInCancelled: v.fallback(v.boolean(), false),
  isOffline: v.fallback(v.boolean(), false),
  notificationPermission: PermissionSchema,
  microphonePermission: PermissionSchema,
  isDictationOnDevice: v.fallback(v.boolean(), true),
  dictationFailure: v.fallback(
    v.nullable(v.picklist(['unavailable', 'interrupted', 'transient'])),
    null,
  ),
  hasScreenLock: v.fallback(v.boolean(), true),
  isUnlockFailing: v.fallback(v.boolean(), false),
  lifecycleState: v.fallback(v.picklist(['active', 'inactive', 'background']), 'active'),
  /** Reset to null when the app receives the press. */
  pressedReminderDate: v.fallback(v.nullable(LocalDateSchema), null),
  fontScale: v.fallback(v.number(), 1),
  clockOffsetMs: v.fallback(v.number(), 0),
  /** Written by the app: the notifications that it scheduled. */
  reminders: v.fallback(v.array(ReminderSchema), []),
  /** Written by the app: the last link that it opened. */
  openedUrl: v.fallback(v.nullable(v.string()), null),
});
export type DeviceState = v.InferOutput<typeof DeviceStateSchema>;

export function parseDeviceState(json: string | null): DeviceState {
  return v.parse(DeviceStateSchema, JSON.parse(json ?? '{}'));
}
