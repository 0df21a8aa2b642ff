import { createNotificationScheduler } from '../../src/adapters/notifications/notification-scheduler';
import { openInstallationStore } from '../../src/adapters/stores/mmkv-store';
import { scheduledRequests } from './native-mocks/expo-notifications';

export const REMINDER = {
  localDate: '2027-01-09',
  localTime: '20:30',
  timeZone: 'America/New_York',
};

export function createScheduler() {
  return createNotificationScheduler(openInstallationStore());
}

/** Resolves the request that the native module received. */
export async function scheduleReminder(overrides = {}) {
  const reminder = { ...REMINDER, ...overrides };
  await createScheduler().scheduleReminder(reminder, {
    title: 'A quiet moment',
    body: 'How are you?',
  });
  return scheduledRequests.get(`reminder-${reminder.localDate}`);
}
