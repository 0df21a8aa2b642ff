import { screen } from '@testing-library/react-native';
import {
  createTestApp,
  enterText,
  pressControl,
  renderApp,
  runAction,
  setSwitch,
} from '../app/render-app';

describe('settings', () => {
  async function openSettings({ permission, reminderEnabled }) {
    const app = createTestApp({ user: { reminderEnabled } });
    app.notificationScheduler.setPermission(permission);
    await app.startApp();
    await pressControl('Settings');
    return app;
  }

  async function listScheduledTimes(app) {
    const reminders = await app.notificationScheduler.listReminders();
    return [...new Set(reminders.map((reminder) => reminder.localTime))];
  }

  it.each([
    ['the first phone', false],
    ['a second phone', true],
  ])('schedules reminders when turned on from %s', async (_, reminderEnabled) => {
    const app = await openSettings({ permission: 'undetermined', reminderEnabled });

    await setSwitch('Daily reminder', true);

    expect(await listScheduledTimes(app)).toEqual(['20:00']);
  });

  it('moves every reminder to the chosen time', async () => {
    const app = await openSettings({ permission: 'granted', reminderEnabled: true });

    await enterText('Reminder time', '06:45');

    expect(await listScheduledTimes(app)).toEqual(['06:45']);
  });

  it('cancels every reminder when turned off', async () => {
    const app = await openSettings({ permission: 'granted', reminderEnabled: true });

    await setSwitch('Daily reminder', false);

    expect(await listScheduledTimes(app)).toEqual([]);
  });

  it('links to system settings after the prompt is refused', async () => {
    const app = await openSettings({ permission: 'undetermined', reminderEnabled: false });
    app.notificationScheduler.setPromptAnswer('denied');
    await setSwitch('Daily reminder', true);

    await pressControl('Enable in Settings');

    expect(app.externalLinks.openSystemSettings).toHaveBeenCalled();
  });

  it('schedules reminders on return from allowing them in system settings', async () => {
    const app = await openSettings({ permission: 'denied', reminderEnabled: false });
    await pressControl('Enable in Settings');
    await runAction(() => app.appLifecycle.setState('background'));
    app.notificationScheduler.setPermission('granted');

    await runAction(() => app.appLifecycle.setState('active'));

    expect(await listScheduledTimes(app)).toEqual(['20:00']);
  });
});

describe('Home on a new phone', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: { reminderEnabled: true } });
  });

  it('schedules reminders once the user allows them', async () => {
    await pressControl('Remind me');

    expect(await app.notificationScheduler.listReminders()).toHaveLength(60);
  });

  it('does not ask again after Skip', async () => {
    await pressControl('Skip');

    await app.restartApp();

    expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
  });
});

describe('pressed reminder', () => {
  it.each([
    ['2027-01-08', '2027-01-08'],
    ['2027-01-10', '2027-01-09'],
  ])('for %s opens a check-in dated %s', async (reminderDate, expectedDate) => {
    const app = await renderApp();

    await runAction(() => app.notificationScheduler.pressReminder(reminderDate));

    expect(screen.getByLabelText('Date')).toHaveDisplayValue(expectedDate);
  });

  it('opens the check-in from a cold start', async () => {
    const app = createTestApp();
    app.notificationScheduler.subscribeToReminderPress = (listener) => {
      listener('2027-01-08');
      return () => undefined;
    };

    await app.startApp();

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-08');
  });

  it('leaves an open check-in unchanged', async () => {
    const app = await renderApp();
    await pressControl('Check in');

    await runAction(() => app.notificationScheduler.pressReminder('2027-01-08'));

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-09');
  });

  it('replaces an open guided prayer', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });
    await pressControl('Story, study and prayer');
    await pressControl('Prayer', 'tab');
    await pressControl('Pray step by step');

    await runAction(() => app.notificationScheduler.pressReminder('2027-01-09'));

    expect(screen.getByLabelText('Date')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Read aloud', { includeHiddenElements: true })).toBeNull();
  });

  it('does not reopen the check-in at a later foreground', async () => {
    const app = await renderApp();
    await runAction(() => app.notificationScheduler.pressReminder('2027-01-08'));
    await pressControl('Close');
    await runAction(() => app.appLifecycle.setState('background'));

    await runAction(() => app.appLifecycle.setState('active'));

    expect(screen.queryByLabelText('Date')).toBeNull();
  });
});
