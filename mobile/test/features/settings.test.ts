import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { fillCheckIn, saveCheckIn } from '../app/check-in-steps';
import { pressControl, renderApp, setSwitch } from '../app/render-app';
import { openSettingsPage } from '../app/settings-steps';

const USER_ID = 'test-user';

it.each([
  ['Translation, KJV', /^ESV/, { translation: 'ESV' }],
  ['Theme, System', /^Dark/, { theme: 'dark' }],
])('saves the option chosen under "%s"', async (rowLabel, optionName, expectedSettings) => {
  const app = await renderApp();
  await openSettingsPage(rowLabel);

  await pressControl(optionName, 'radio');

  expect(app.server.getUser()).toMatchObject(expectedSettings);
});

describe('AI consent', () => {
  async function toggleConsent(aiConsent) {
    const app = await renderApp({ user: { aiConsent } });
    await pressControl('Settings');
    await setSwitch('Verses chosen by AI', aiConsent !== 'granted');
    return app;
  }

  it('is not granted by the switch alone', async () => {
    const app = await toggleConsent('declined');

    expect(app.server.getUser().aiConsent).toBe('declined');
  });

  it('is granted in the sheet', async () => {
    const app = await toggleConsent('declined');

    await pressControl('Use AI');

    expect(app.server.getUser().aiConsent).toBe('granted');
  });

  it('is withdrawn without a confirmation', async () => {
    const app = await toggleConsent('granted');

    expect(app.server.getUser().aiConsent).toBe('declined');
  });

  it.each([
    ['granted', /^AI is on/],
    ['unset', /^AI is off/],
  ])('is stated on the Privacy page when %s', async (aiConsent, expectedText) => {
    await renderApp({ user: { aiConsent } });

    await openSettingsPage('What is stored and sent');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('credits only the licensed translations that the server supplies', async () => {
  const app = await renderApp();
  app.server.setLicensedTranslations(['ESV']);

  await openSettingsPage('Credits');

  expect(screen.getByText(/ESV/)).toBeOnTheScreen();
  expect(screen.queryByText('New International Version')).toBeNull();
});

describe('sign-out', () => {
  function expectConfirmation(app, confirmLabel: string) {
    expect(app.dialogs.requestConfirmation).toHaveBeenLastCalledWith(
      expect.objectContaining({ confirmLabel }),
    );
  }

  it('asks for a plain confirmation when everything has synced', async () => {
    const app = await renderApp({ entries: [buildEntry()] });

    await openSettingsPage('Sign out');

    expectConfirmation(app, 'Sign out');
  });

  it('erases the store after confirmation', async () => {
    const app = await renderApp({ entries: [buildEntry()] });

    await openSettingsPage('Sign out');

    expect(app.accountStores.hasStore(USER_ID)).toBe(false);
  });

  it('keeps the store when cancelled', async () => {
    const app = await renderApp();
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await openSettingsPage('Sign out');

    expect(app.accountStores.hasStore(USER_ID)).toBe(true);
  });

  it.each([
    ['an unsynced entry', saveCheckIn],
    ['a draft', fillCheckIn],
  ])('warns before erasing %s', async (_, writeText) => {
    const app = await renderApp({ user: { aiConsent: 'declined' } });
    app.network.setOffline(true);
    await writeText('Only on this phone');
    await app.restartApp();

    await openSettingsPage('Sign out');

    expectConfirmation(app, 'Erase and sign out');
  });

  it('warns while turning AI off has not synced', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });
    app.network.setOffline(true);
    await pressControl('Settings');
    await setSwitch(/AI/, false);

    await pressControl('Sign out');

    expectConfirmation(app, 'Sign out anyway');
  });

  it('asks for a plain confirmation once turning AI off has synced', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });
    await pressControl('Settings');
    await setSwitch(/AI/, false);

    await pressControl('Sign out');

    expectConfirmation(app, 'Sign out');
  });

  it('adds the unsynced AI setting to the warning about unsynced writing', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });
    app.network.setOffline(true);
    await saveCheckIn('Only on this phone');
    await pressControl('Done');
    await pressControl('Settings');
    await setSwitch(/AI/, false);

    await pressControl('Sign out');

    expect(app.dialogs.requestConfirmation).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/erases them.*Turning off AI/) }),
    );
  });
});

it('shows an error when a setting cannot be stored', async () => {
  const app = await renderApp();
  await openSettingsPage('Theme, System');
  app.accountStores.getStore(USER_ID).setWriteLimit(0);

  await pressControl(/^Dark/, 'radio');

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
});
