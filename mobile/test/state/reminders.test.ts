import { getInstant } from '@faith-journal/domain/calendar/time-zone';
import { deleteEntry } from '../../src/state/entry-actions';
import { updateSettings } from '../../src/state/settings';
import { startReminders } from '../../src/state/start-reminders';
import { flushPromises } from '../adapters/flush-promises';
import { createFakeNotificationScheduler } from '../fakes/notification-scheduler';
import { createTestDevice } from './test-device';

const TODAY = '2027-01-09';
const TOMORROW = '2027-01-10';

/** A device in Chicago at 09:00 on TODAY, with a permitted reminder at 20:00. */
function createReminderDevice() {
  const device = createTestDevice();
  const scheduler = createFakeNotificationScheduler();
  scheduler.setPermission('granted');
  updateSettings(device.account, { reminderEnabled: true, reminderTime: '20:00' });

  async function runAction(action: () => unknown) {
    await action();
    await flushPromises();
  }

  return {
    ...device,
    scheduler,
    runAction,
    launchApp: () => runAction(() => startReminders(device.account, scheduler)),
    changeSettings: (changes) => runAction(() => updateSettings(device.account, changes)),
    enterForegroundAt(time: string) {
      device.clock.setCurrentTime(time);
      return runAction(device.enterForeground);
    },
    listDates: async () =>
      (await scheduler.listReminders()).map(({ localDate }) => localDate).sort(),
    listInstants: async () =>
      (await scheduler.listReminders())
        .map((reminder) => getInstant(reminder, reminder.timeZone).toISOString())
        .sort(),
  };
}

async function createLaunchedDevice() {
  const device = createReminderDevice();
  await device.launchApp();
  return device;
}

/** Returns a function that completes the next scheduleReminder call. */
function holdNextSchedule(scheduler) {
  const { scheduleReminder } = scheduler;
  let releaseCall;
  const release = new Promise((resolve) => (releaseCall = resolve));
  jest
    .spyOn(scheduler, 'scheduleReminder')
    .mockImplementationOnce((reminder) => release.then(() => scheduleReminder(reminder)));
  return releaseCall;
}

/** Returns a function that lists the methods called since. */
function recordCalls(scheduler) {
  const names = ['getPermission', 'listReminders', 'scheduleReminder', 'cancelReminder'];
  for (const name of names) jest.spyOn(scheduler, name);
  return () => names.filter((name) => scheduler[name].mock.calls.length > 0);
}

afterEach(() => jest.restoreAllMocks());

describe('schedule', () => {
  it('covers 60 days at launch', async () => {
    const device = await createLaunchedDevice();

    expect(await device.listDates()).toHaveLength(60);
  });

  it('skips today after a check-in', async () => {
    const device = await createLaunchedDevice();
    await device.runAction(device.saveEntry);

    expect((await device.listDates())[0]).toBe(TOMORROW);
  });

  it('skips today after a check-in on another device syncs', async () => {
    const device = await createLaunchedDevice();
    const otherDevice = createTestDevice(device.server);
    otherDevice.saveEntry();
    await otherDevice.runSync();
    await device.runAction(device.runSync);

    expect((await device.listDates())[0]).toBe(TOMORROW);
  });

  it('restores today after its only check-in is deleted', async () => {
    const device = createReminderDevice();
    const entry = device.saveEntry();
    await device.launchApp();
    await device.runAction(() => deleteEntry(device.account, entry));

    expect((await device.listDates())[0]).toBe(TODAY);
  });

  it('has no second reminder today when the time moves later after delivery', async () => {
    const device = await createLaunchedDevice();
    device.scheduler.deliverReminder(TODAY);
    await device.enterForegroundAt('2027-01-09T20:10-06:00');
    await device.changeSettings({ reminderTime: '21:00' });

    expect((await device.listDates())[0]).toBe(TOMORROW);
  });

  it('is empty after the permission is withdrawn', async () => {
    const device = await createLaunchedDevice();
    device.scheduler.setPermission('denied');
    await device.runAction(device.enterForeground);

    expect(await device.listDates()).toEqual([]);
  });
});

describe('time changes', () => {
  it.each([
    ['start', '2027-03-13T09:00-06:00', ['2027-03-14T02:00:00.000Z', '2027-03-15T01:00:00.000Z']],
    ['end', '2027-11-06T09:00-05:00', ['2027-11-07T01:00:00.000Z', '2027-11-08T02:00:00.000Z']],
  ])('keeps 20:00 across the %s of daylight saving', async (_, time, expectedInstants) => {
    const device = await createLaunchedDevice();
    await device.enterForegroundAt(time);

    expect((await device.listInstants()).slice(0, 2)).toEqual(expectedInstants);
  });

  it('moves every reminder to 20:00 in a new zone', async () => {
    const device = await createLaunchedDevice();
    device.deviceLocale.updateLocaleSettings({ timeZone: 'Africa/Nairobi' });
    await device.runAction(device.enterForeground);

    expect(await device.listInstants()).toEqual(Array(60).fill(expect.stringContaining('T17:00')));
  });

  it('keeps an undelivered reminder that is past due only in the previous zone', async () => {
    const device = await createLaunchedDevice();
    device.deviceLocale.updateLocaleSettings({ timeZone: 'America/Los_Angeles' });
    await device.enterForegroundAt('2027-01-09T19:00-08:00');

    expect((await device.listInstants())[0]).toBe('2027-01-10T04:00:00.000Z');
  });
});

describe('native calls', () => {
  it('makes none for a change that does not affect the plan', async () => {
    const device = await createLaunchedDevice();
    const listCalledMethods = recordCalls(device.scheduler);
    await device.changeSettings({ theme: 'dark' });
    await device.runAction(() => device.saveEntry({ localDate: '2027-01-08' }));

    expect(listCalledMethods()).toEqual([]);
  });

  it('reads only the permission on an unchanged foreground', async () => {
    const device = await createLaunchedDevice();
    const listCalledMethods = recordCalls(device.scheduler);
    await device.runAction(device.enterForeground);

    expect(listCalledMethods()).toEqual(['getPermission']);
  });

  it('applies a change made during a run after that run', async () => {
    const device = createReminderDevice();
    const releaseCall = holdNextSchedule(device.scheduler);
    await device.launchApp();
    await device.changeSettings({ reminderEnabled: false });
    await device.runAction(releaseCall);

    expect(await device.listDates()).toEqual([]);
  });

  it('leaves no reminder after a sign-out during a run', async () => {
    const device = createReminderDevice();
    const releaseCall = holdNextSchedule(device.scheduler);
    await device.launchApp();
    device.account.closeAccount();
    await device.scheduler.cancelAllReminders();
    await device.runAction(releaseCall);

    expect(await device.listDates()).toEqual([]);
  });
});

describe('failed schedule', () => {
  async function rescheduleWithFailureToday() {
    const device = await createLaunchedDevice();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.scheduler, 'scheduleReminder').mockRejectedValueOnce(new Error('rejected'));
    await device.changeSettings({ reminderTime: '21:00' });
    return device;
  }

  it('skips only that day', async () => {
    const device = await rescheduleWithFailureToday();

    expect(await device.listDates()).toHaveLength(59);
  });

  it('is logged with its date', async () => {
    await rescheduleWithFailureToday();

    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining(TODAY), expect.any(Error));
  });

  it('is retried on the next foreground', async () => {
    const device = await rescheduleWithFailureToday();
    await device.runAction(device.enterForeground);

    expect((await device.listDates())[0]).toBe(TODAY);
  });
});

it('reports each change of permission to the server', async () => {
  const device = await createLaunchedDevice();
  device.scheduler.setPermission('denied');
  await device.runAction(device.enterForeground);
  await device.runSync();

  const inputs = device.server.listInputs('pushDevices.update');
  expect(inputs.map(({ enabled }) => enabled)).toEqual([true, false]);
});
