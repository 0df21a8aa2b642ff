import { createEmitter } from './emitter';
import { createFakePermission } from './permission';

export function createFakeNotificationScheduler() {
  const remindersByDate = new Map();
  const presses = createEmitter<string>();
  return {
    ...createFakePermission(),
    listReminders: async () => [...remindersByDate.values()],
    scheduleReminder: async (reminder) => void remindersByDate.set(reminder.localDate, reminder),
    cancelReminder: async (localDate) => void remindersByDate.delete(localDate),
    cancelAllReminders: async () => remindersByDate.clear(),
    subscribeToReminderPress: presses.subscribe,
    deliverReminder: (localDate) => void remindersByDate.delete(localDate),
    pressReminder: presses.emit,
  };
}
