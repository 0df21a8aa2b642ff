import { dismissAllNotificationsAsync, pressNotification } from './native-mocks/expo-notifications';
import { createScheduler, REMINDER, scheduleReminder } from './schedule-reminder';

jest.mock('expo-notifications', () => jest.requireActual('./native-mocks/expo-notifications'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));

it('lists a scheduled reminder', async () => {
  await scheduleReminder();

  expect(await createScheduler().listReminders()).toEqual([REMINDER]);
});

it('shows the given message', async () => {
  const { content } = await scheduleReminder();

  expect(content).toMatchObject({ title: 'A quiet moment', body: 'How are you?' });
});

it('replaces the reminder of a date after a zone change', async () => {
  await scheduleReminder();

  await scheduleReminder({ timeZone: 'Asia/Manila' });

  expect(await createScheduler().listReminders()).toMatchObject([{ timeZone: 'Asia/Manila' }]);
});

it('cancels only the reminder of the given date', async () => {
  await scheduleReminder();
  await scheduleReminder({ localDate: '2027-01-10' });

  await createScheduler().cancelReminder('2027-01-10');

  expect(await createScheduler().listReminders()).toEqual([REMINDER]);
});

describe('cancelAllReminders', () => {
  it('leaves no reminder scheduled', async () => {
    await scheduleReminder();

    await createScheduler().cancelAllReminders();

    expect(await createScheduler().listReminders()).toEqual([]);
  });

  it('dismisses delivered reminders', async () => {
    await createScheduler().cancelAllReminders();

    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('subscribeToReminderPress', () => {
  function subscribeToPress() {
    const listener = jest.fn();
    const unsubscribe = createScheduler().subscribeToReminderPress(listener);
    return { listener, unsubscribe };
  }

  it('emits the date of a reminder pressed while the app runs', async () => {
    const { listener } = subscribeToPress();

    pressNotification(await scheduleReminder());

    expect(listener.mock.calls).toEqual([[REMINDER.localDate]]);
  });

  it('emits the date of the reminder that launched the app', async () => {
    pressNotification(await scheduleReminder());

    const { listener } = subscribeToPress();

    expect(listener.mock.calls).toEqual([[REMINDER.localDate]]);
  });

  it('emits a launch press once when it also arrives as an event', async () => {
    const request = await scheduleReminder();
    pressNotification(request);
    const { listener } = subscribeToPress();

    pressNotification(request);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores an earlier press that is replayed at a later launch', async () => {
    const request = await scheduleReminder();
    const { unsubscribe } = subscribeToPress();
    pressNotification(request);
    pressNotification(await scheduleReminder({ localDate: '2027-01-10' }));
    unsubscribe();

    pressNotification(request);

    expect(subscribeToPress().listener).not.toHaveBeenCalled();
  });

  it('ignores a notification that is not a reminder', () => {
    const { listener } = subscribeToPress();

    pressNotification({ identifier: 'other', content: { data: null } });

    expect(listener).not.toHaveBeenCalled();
  });
});
