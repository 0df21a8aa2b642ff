import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../../ports/key-value-store';
import type { NotificationScheduler } from '../../ports/notification-scheduler';
import type { PermissionStatus } from '../../ports/permission';
import { toPermissionStatus } from '../permission-status';
import { subscribeToReminderPress } from './reminder-presses';
import {
  buildReminderRequest,
  getReminderIdentifier,
  parseReminderRequest,
  REMINDER_CHANNEL_ID,
} from './reminder-request';

/** Android shows no permission prompt until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toNotificationPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? 'granted' : toPermissionStatus(response);
}

export function createNotificationScheduler(
  installationStore: KeyValueStore,
): NotificationScheduler {
  return {
    async getPermission() {
      return toNotificationPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await ensureChannel();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return toNotificationPermission(response);
    },
    async listReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseReminderRequest).filter((reminder) => reminder !== null);
    },
    async scheduleReminder(reminder, message) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync(buildReminderRequest(reminder, message));
    },
    cancelReminder: (localDate) =>
      Notifications.cancelScheduledNotificationAsync(getReminderIdentifier(localDate)),
    async cancelAllReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToReminderPress: (listener) => subscribeToReminderPress(installationStore, listener),
  };
}
