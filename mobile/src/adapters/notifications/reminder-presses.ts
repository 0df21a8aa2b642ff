import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import * as Notifications from 'expo-notifications';
import type { KeyValueStore } from '../../ports/key-value-store';
import type { Unsubscribe } from '../../ports/subscription';
import { parseReminderRequest } from './reminder-request';

const HANDLED_PRESS_IDS_KEY = 'handledReminderPressIds';
const MAX_HANDLED_PRESS_COUNT = 30;

/** Handled presses are persisted because Android can replay a response at a later launch. */
export function subscribeToReminderPress(
  installationStore: KeyValueStore,
  listener: (localDate: LocalDate) => void,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const reminder = parseReminderRequest(response.notification.request);
    if (reminder === null) return;

    const pressId = `${reminder.localDate}T${reminder.localTime}`;
    const handledIds = installationStore.getString(HANDLED_PRESS_IDS_KEY)?.split(',') ?? [];
    if (handledIds.includes(pressId)) return;
    const latestIds = [...handledIds, pressId].slice(-MAX_HANDLED_PRESS_COUNT);
    installationStore.setString(HANDLED_PRESS_IDS_KEY, latestIds.join(','));
    listener(reminder.localDate);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
