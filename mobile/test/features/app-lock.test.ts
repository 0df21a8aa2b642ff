import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen, within } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { fillCheckIn, saveCheckIn } from '../app/check-in-steps';
import { createTestApp, pressControl, renderApp, runAction, setSwitch } from '../app/render-app';

const ENTRY_TEXT = 'A private thought';

async function renderAppWithLock({ isAuthenticated }) {
  const app = createTestApp({
    user: { aiConsent: 'granted' },
    entries: [buildEntry({ localDate: '2027-01-08', text: ENTRY_TEXT })],
  });
  app.accountStores.getStore('test-user').setString('preferences', '{"isAppLockEnabled":true}');
  app.deviceLock.authenticateUser.mockResolvedValueOnce(isAuthenticated);
  await app.startApp();
  return app;
}

async function suspendAndResumeApp(app) {
  await runAction(() => app.appLifecycle.setState('background'));
  await runAction(() => app.appLifecycle.setState('active'));
}

describe('setting', () => {
  async function openSettings(unlockMethod = 'faceId') {
    const app = await renderApp();
    app.deviceLock.getUnlockMethod.mockResolvedValue(unlockMethod);
    await pressControl('Settings');
    return app;
  }

  it.each([
    ['touchId', 'Lock with Touch ID'],
    ['biometrics', 'Lock with fingerprint or face'],
    ['passcode', 'Lock with passcode'],
  ])('names the unlock method %s', async (unlockMethod, name) => {
    await openSettings(unlockMethod);

    expect(screen.getByRole('switch', { name })).toBeOnTheScreen();
  });

  it('warns that signing out turns the lock off', async () => {
    const app = await renderAppWithLock({ isAuthenticated: true });
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(app.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('turns off the journal lock') }),
    );
  });

  it('explains that the phone has no screen lock', async () => {
    await openSettings(null);

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });

  it('locks the next launch once turned on', async () => {
    const app = await openSettings();
    await setSwitch('Lock with Face ID', true);
    app.deviceLock.authenticateUser.mockResolvedValue(false);

    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it('stays off when authentication fails', async () => {
    const app = await openSettings();
    app.deviceLock.authenticateUser.mockResolvedValue(false);

    await setSwitch('Lock with Face ID', true);
    await suspendAndResumeApp(app);

    expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  });

  it('stays on when authentication fails', async () => {
    const app = await openSettings();
    await setSwitch('Lock with Face ID', true);
    app.deviceLock.authenticateUser.mockResolvedValue(false);

    await setSwitch('Lock with Face ID', false);
    await suspendAndResumeApp(app);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });
});

describe('lock screen', () => {
  it('hides the journal from screen readers', async () => {
    await renderAppWithLock({ isAuthenticated: false });

    expect(screen.queryByText(ENTRY_TEXT)).toBeNull();
  });

  it('shows the journal after Unlock succeeds', async () => {
    await renderAppWithLock({ isAuthenticated: false });

    await pressControl('Unlock');

    expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
  });

  it('keeps the text of an open check-in', async () => {
    const app = await renderAppWithLock({ isAuthenticated: true });
    await fillCheckIn('Half a thought');

    await suspendAndResumeApp(app);

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('Half a thought');
  });

  it('mutes the announcements of hidden screens', async () => {
    const app = await renderAppWithLock({ isAuthenticated: true });
    app.server.setJobsHeld(true);
    await saveCheckIn('Half a thought');
    app.deviceLock.authenticateUser.mockResolvedValue(false);
    await suspendAndResumeApp(app);

    await runAction(() => app.server.setJobsHeld(false), 5000);

    expect(app.accessibility.announceMessage).toHaveBeenLastCalledWith(
      'Your journal is still locked',
    );
  });

  it('dismisses the keyboard', async () => {
    const app = await renderAppWithLock({ isAuthenticated: true });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await runAction(() => app.appLifecycle.setState('background'));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('defers a pressed reminder while locked', async () => {
    const app = await renderAppWithLock({ isAuthenticated: false });

    await runAction(() => app.notificationScheduler.pressReminder('2027-01-07'));

    expect(screen.queryByLabelText('Date', { includeHiddenElements: true })).toBeNull();
  });

  it('opens a pressed reminder after unlocking', async () => {
    const app = await renderAppWithLock({ isAuthenticated: false });
    await runAction(() => app.notificationScheduler.pressReminder('2027-01-07'));

    await pressControl('Unlock');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-07');
  });
});

describe('app switcher with the lock off', () => {
  async function openAppSwitcher() {
    const app = await renderApp({ entries: [buildEntry({ text: ENTRY_TEXT })] });
    await runAction(() => app.appLifecycle.setState('inactive'));
    return app;
  }

  it('shows the cover in a layer above modal screens', async () => {
    await openAppSwitcher();

    const topLayer =
      Platform.OS === 'ios' ? screen.UNSAFE_getByType(FullWindowOverlay) : screen.root;
    expect(within(topLayer).getByRole('heading')).toHaveTextContent('Faith Mood Journal');
  });

  it('shows the journal again on return', async () => {
    const app = await openAppSwitcher();
    app.deviceLock.authenticateUser.mockResolvedValue(false);

    await suspendAndResumeApp(app);

    expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
  });

  it('has native protection enabled from launch', async () => {
    const app = await renderApp();

    expect(app.deviceLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });
});
