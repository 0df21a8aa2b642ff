import { screen } from '@testing-library/react-native';
import { createTestApp, enterText, pressControl, renderApp } from '../app/render-app';

const NEW_USER = { user: { onboarded: false } };

async function openReminderStep() {
  const app = await renderApp(NEW_USER);
  await pressControl('Continue');
  return app;
}

async function openThemeStep() {
  const app = await openReminderStep();
  await pressControl('Skip');
  return app;
}

describe('translation step', () => {
  it('selects KJV by default', async () => {
    await renderApp(NEW_USER);

    expect(screen.getByRole('radio', { name: /^KJV/ })).toBeChecked();
  });

  it('previews the selected translation', async () => {
    await renderApp(NEW_USER);

    await pressControl(/^WEB/, 'radio');

    expect(screen.getByText(/I shall lack nothing/)).toBeOnTheScreen();
  });

  it('syncs the selected translation', async () => {
    const app = await renderApp(NEW_USER);

    await pressControl(/^NLT/, 'radio');

    expect(app.server.getUser().translation).toBe('NLT');
  });

  it('says which translation the server cannot supply', async () => {
    const app = createTestApp(NEW_USER);
    app.server.setLicensedTranslations(['ESV', 'NLT']);

    await app.startApp();

    expect(screen.getByRole('radio', { name: /not available/ })).toHaveTextContent(/^NIV/);
  });
});

describe('reminder step', () => {
  it('enables the reminder at the chosen time', async () => {
    const app = await openReminderStep();

    await enterText('Reminder time', '06:45');
    await pressControl('Remind me');

    expect(app.server.getUser()).toMatchObject({ reminderEnabled: true, reminderTime: '06:45' });
  });

  it('continues when notification permission is refused', async () => {
    const app = await openReminderStep();
    app.notificationScheduler.setPromptAnswer('denied');

    await pressControl('Remind me');

    expect(screen.getByRole('heading', { name: 'Choose your theme' })).toBeOnTheScreen();
  });

  it('requests no permission when skipped', async () => {
    const app = await openReminderStep();

    await pressControl('Skip');

    expect(await app.notificationScheduler.getPermission()).toBe('undetermined');
  });
});

describe('theme step', () => {
  it('applies the selected theme to native controls', async () => {
    const app = await openThemeStep();

    await pressControl(/^Dark/, 'radio');

    expect(app.nativeAppearance.setTheme).toHaveBeenLastCalledWith('dark');
  });

  it('draws text in the colour of the selected theme', async () => {
    await openThemeStep();

    await pressControl(/^Dark/, 'radio');

    expect(screen.getByText('Choose your theme')).toHaveStyle({ color: '#F3F0EA' });
  });

  it('acceptance check 1: leads to Home with the empty Recent Journey', async () => {
    await openThemeStep();

    await pressControl('Begin');

    expect(screen.getByText('Your journey starts with your first check-in.')).toBeOnTheScreen();
  });
});
