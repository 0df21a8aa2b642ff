import {
  LocalDateSchema,
  LocalTimeSchema,
  type LocalDate,
} from '@faith-journal/domain/calendar/local-date';
import { getInstant } from '@faith-journal/domain/calendar/time-zone';
import type { ReminderMessage } from '@faith-journal/domain/reminders/reminder-messages';
import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { ScheduledReminder } from '../../ports/notification-scheduler';

export const REMINDER_CHANNEL_ID = 'reminders';

const ScheduledReminderSchema = v.object({
  localDate: LocalDateSchema,
  localTime: LocalTimeSchema,
  timeZone: v.string(),
});

export function getReminderIdentifier(localDate: LocalDate): string {
  return `reminder-${localDate}`;
}

function buildTrigger(reminder: ScheduledReminder): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    // Android rejects CALENDAR triggers.
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: getInstant(reminder, reminder.timeZone),
      channelId: REMINDER_CHANNEL_ID,
    };
  }
  // Without a timezone field, iOS matches these components in the zone that the device is in.
  const wallClock = new Date(`${reminder.localDate}T${reminder.localTime}:00Z`);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

export function buildReminderRequest(
  reminder: ScheduledReminder,
  { title, body }: ReminderMessage,
): NotificationRequestInput {
  return {
    identifier: getReminderIdentifier(reminder.localDate),
    content: { title, body, sound: true, data: { ...reminder } },
    trigger: buildTrigger(reminder),
  };
}

/** Returns null when request is not a reminder. */
export function parseReminderRequest(request: NotificationRequest): ScheduledReminder | null {
  const result = v.safeParse(ScheduledReminderSchema, request.content.data);
  return result.success ? result.output : null;
}
