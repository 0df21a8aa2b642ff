import type { LocalDate, LocalTime } from '@faith-journal/domain/calendar/local-date';
import type { ReminderMessage } from '@faith-journal/domain/reminders/reminder-messages';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

/** localDate identifies a reminder: scheduling the same date again replaces it. */
export interface ScheduledReminder {
  localDate: LocalDate;
  localTime: LocalTime;
  timeZone: string;
}

export interface NotificationScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Lists the reminders that have not been delivered yet. */
  listReminders(): Promise<ScheduledReminder[]>;
  scheduleReminder(reminder: ScheduledReminder, message: ReminderMessage): Promise<void>;
  cancelReminder(localDate: LocalDate): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Emits each pressed reminder once, including the one that launched the app. */
  subscribeToReminderPress(listener: (localDate: LocalDate) => void): Unsubscribe;
}
