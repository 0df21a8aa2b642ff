import { getPermissionsAsync } from './native-mocks/expo-notifications';
import { createScheduler, scheduleReminder } from './schedule-reminder';

jest.mock('expo-notifications', () => jest.requireActual('./native-mocks/expo-notifications'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));

it.each([
  ['2027-01-09', { year: 2027, month: 1, day: 9 }],
  ['2027-03-14', { year: 2027, month: 3, day: 14 }],
  ['2027-11-07', { year: 2027, month: 11, day: 7 }],
  ['2027-12-31', { year: 2027, month: 12, day: 31 }],
])('schedules %s as wall-clock components without a zone', async (localDate, expectedDate) => {
  const { trigger } = await scheduleReminder({ localDate, localTime: '20:30' });

  expect(trigger).toEqual({ type: 'calendar', ...expectedDate, hour: 20, minute: 30 });
});

it.each([
  [
    'not determined',
    'undetermined',
    { status: 'undetermined', canAskAgain: true, ios: { status: 0 } },
  ],
  ['denied', 'denied', { status: 'denied', canAskAgain: false, ios: { status: 1 } }],
  ['authorized', 'granted', { status: 'granted', canAskAgain: true, ios: { status: 2 } }],
  ['provisional', 'granted', { status: 'undetermined', canAskAgain: true, ios: { status: 3 } }],
])('reports the authorization "%s" as %s', async (_title, expectedStatus, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createScheduler().getPermission()).toBe(expectedStatus);
});
