import { getInstant, getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import { listReminderSchedules, listUnreachableUserIds } from '../repositories/reminders';
import type { ServerDependencies } from './server-dependencies';

/**
 * Logs each reminder that is due at dueTime, a whole minute, and that no device can show. Phones
 * schedule the notifications themselves, so the server sends nothing.
 */
export async function auditReminders(
  { database: { connection }, logger }: ServerDependencies,
  dueTime: Date,
): Promise<void> {
  for (const schedule of await listReminderSchedules(connection)) {
    const { localDate } = getLocalDateTime(dueTime, schedule.timezone);
    const instant = getInstant({ localDate, localTime: schedule.reminderTime }, schedule.timezone);
    if (instant.getTime() !== dueTime.getTime()) continue;

    for (const userId of await listUnreachableUserIds(connection, schedule, localDate)) {
      logger.warn({ userId }, 'Reminder delivery failed: no device has notifications enabled');
    }
  }
}
