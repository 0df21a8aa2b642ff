import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type {
  NotificationScheduler,
  ScheduledReminder,
} from '../../../src/ports/notification-scheduler';
import { deviceStore, updateDeviceState } from '../device-store';
import { createFakePermission } from './permission';

function listOtherReminders(localDate: LocalDate): ScheduledReminder[] {
  return deviceStore.getState().reminders.filter((reminder) => reminder.localDate !== localDate);
}

function storeReminders(reminders: ScheduledReminder[]): Promise<void> {
  updateDeviceState({ reminders });
  return Promise.resolve();
}

export const fakeNotificationScheduler: NotificationScheduler = {
  ...createFakePermission('notificationPermission', {
    title: '“Faith Mood Journal” Would Like to Send You Notifications',
    message: 'Notifications may include alerts, sounds and icon badges.',
  }),
  listReminders: () => Promise.resolve(deviceStore.getState().reminders),
  scheduleReminder: (reminder) =>
    storeReminders([...listOtherReminders(reminder.localDate), reminder]),
  cancelReminder: (localDate) => storeReminders(listOtherReminders(localDate)),
  cancelAllReminders: () => storeReminders([]),
  subscribeToReminderPress(listener) {
    const emitPendingPress = (): void => {
      const { pressedReminderDate } = deviceStore.getState();
      if (pressedReminderDate === null) return;
      updateDeviceState({ pressedReminderDate: null });
      listener(pressedReminderDate);
    };
    emitPendingPress();
    return deviceStore.subscribe(emitPendingPress);
  },
};
