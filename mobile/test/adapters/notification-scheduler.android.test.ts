import {
  channels,
  getPermissionsAsync,
  requestPermissionsAsync,
} from './native-mocks/expo-notifications';
import { createScheduler, scheduleReminder } from './schedule-reminder';

jest.mock('expo-notifications', () => jest.requireActual('./native-mocks/expo-notifications'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));

it.each([
  ['before daylight saving starts', '2027-03-14T01:30Z', { localDate: '2027-03-13' }],
  ['after daylight saving starts', '2027-03-15T00:30Z', { localDate: '2027-03-14' }],
  ['in the skipped hour', '2027-03-14T07:30Z', { localDate: '2027-03-14', localTime: '02:30' }],
  ['in the repeated hour', '2027-11-07T05:30Z', { localDate: '2027-11-07', localTime: '01:30' }],
  ['after daylight saving ends', '2027-11-08T01:30Z', { localDate: '2027-11-07' }],
  ['after a zone change', '2027-01-09T12:30Z', { timeZone: 'Asia/Manila' }],
])('schedules a reminder %s at %s', async (_title, expectedInstant, overrides) => {
  const { trigger } = await scheduleReminder(overrides);

  expect(trigger).toMatchObject({ type: 'date', date: new Date(expectedInstant) });
});

it('names an existing channel in the trigger', async () => {
  const { trigger } = await scheduleReminder();

  expect(channels.get(trigger.channelId)).toMatchObject({ name: 'Daily reminder' });
});

it('creates the channel before requesting permission', async () => {
  requestPermissionsAsync.mockImplementation(async () => ({
    status: channels.size > 0 ? 'granted' : 'denied',
  }));

  expect(await createScheduler().requestPermission()).toBe('granted');
});

it.each([
  [
    'undetermined',
    'before the first prompt',
    { status: 'denied', canAskAgain: true, granted: false },
  ],
  ['denied', 'after a permanent refusal', { status: 'denied', canAskAgain: false, granted: false }],
  [
    'denied',
    'when switched off in settings',
    { status: 'denied', canAskAgain: true, granted: true },
  ],
  ['granted', 'after approval', { status: 'granted', canAskAgain: true, granted: true }],
])('reports the permission as %s %s', async (expectedStatus, _title, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createScheduler().getPermission()).toBe(expectedStatus);
});
