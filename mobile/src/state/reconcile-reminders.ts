import type { LocalTime } from '@faith-journal/domain/calendar/local-date';
import { planReminders, type Reminder } from '@faith-journal/domain/reminders/plan-reminders';
import { chooseReminderMessage } from '@faith-journal/domain/reminders/reminder-messages';
import type { NotificationScheduler } from '../ports/notification-scheduler';
import type { Account } from './account';
import { getDevicePreferences, updateDevicePreferences } from './device-preferences';

export interface ReminderSchedule {
  /** Null while reminders are off or not permitted. */
  reminderTime: LocalTime | null;
  timeZone: string;
}

function formatReminderKey({ localDate, localTime, timeZone }: Reminder): string {
  return `${localDate} ${localTime} ${timeZone}`;
}

function excludeReminders(reminders: Reminder[], excludedReminders: Reminder[]): Reminder[] {
  const excludedKeys = new Set(excludedReminders.map(formatReminderKey));
  return reminders.filter((reminder) => !excludedKeys.has(formatReminderKey(reminder)));
}

/** Makes the pending notifications match the plan. Resolves false when any failed to schedule. */
export async function reconcileReminders(
  account: Account,
  scheduler: NotificationScheduler,
  { reminderTime, timeZone }: ReminderSchedule,
): Promise<boolean> {
  const { ports, stopSignal, storage } = account;
  const pendingReminders = await scheduler.listReminders();
  if (stopSignal.aborted) return false;

  const { plannedReminders } = getDevicePreferences(account);
  const { upcoming, delivered } = planReminders({
    now: ports.clock.getCurrentTime(),
    timeZone,
    reminderTime,
    entryDates: storage.entries.getIndex().entryDates,
    // A reminder that is past due but still pending was not delivered.
    previousReminders: excludeReminders(plannedReminders, pendingReminders),
  });

  const staleReminders = excludeReminders(pendingReminders, upcoming);
  await Promise.all(staleReminders.map(({ localDate }) => scheduler.cancelReminder(localDate)));
  if (stopSignal.aborted) return false;

  const failedReminders: Reminder[] = [];
  for (const reminder of excludeReminders(upcoming, pendingReminders)) {
    try {
      await scheduler.scheduleReminder(reminder, chooseReminderMessage(reminder.localDate));
    } catch (error) {
      failedReminders.push(reminder);
      console.warn(`scheduleReminder failed for ${reminder.localDate}`, error);
    }
    if (stopSignal.aborted) {
      // Sign-out's cancelAllReminders can complete before the call that was in progress.
      await scheduler.cancelReminder(reminder.localDate);
      return false;
    }
  }

  updateDevicePreferences(account, {
    plannedReminders: [...delivered, ...excludeReminders(upcoming, failedReminders)],
  });
  return failedReminders.length === 0;
}
