import { Platform } from 'react-native';
import { createEmitter } from './create-emitter';

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };

export const scheduledRequests = new Map();
export const channels = new Map();
const events = createEmitter();
let lastResponse = null;

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  channels.clear();
  clearLastNotificationResponse();
});

export function pressNotification(request) {
  lastResponse = { notification: { request } };
  events.emit('response', lastResponse);
}

export async function scheduleNotificationAsync(request) {
  if (Platform.OS === 'android' && request.trigger.type === 'calendar') {
    throw new Error('Trigger of type: calendar is not supported on Android.');
  }
  scheduledRequests.set(request.identifier, request);
}

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const setNotificationChannelAsync = async (id, channel) => channels.set(id, channel);
export const getAllScheduledNotificationsAsync = async () => [...scheduledRequests.values()];
export const cancelScheduledNotificationAsync = async (id) => scheduledRequests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => scheduledRequests.clear();
export const getLastNotificationResponse = () => lastResponse;
export const addNotificationResponseReceivedListener = (listener) =>
  events.addListener('response', listener);
