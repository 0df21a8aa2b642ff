import { fillCheckIn, pressButton } from '../harness/check-in-steps';
import { test } from '../harness/screenshot-fixtures';
import { confirmAccountDeletion } from '../harness/settings-steps';

test('settings pages', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Settings');
  await captureScreen('settings');

  await page.getByRole('switch', { name: 'Verses chosen by AI' }).click();
  await captureScreen('ai-consent');
  await pressButton(page, 'Use AI');

  for (const [name, rowLabel] of Object.entries({
    translation: 'Translation, KJV',
    theme: 'Theme, System',
    credits: 'Credits',
  })) {
    await pressButton(page, rowLabel);
    await captureScreen(name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'What is stored and sent');
  await captureScreen('privacy');
  await captureScreen('privacy-end', { scrollTarget: page.getByText('Never sent to AI') });
});

test('account', async ({ page, openApp, device, consoleMonitor, captureScreen }) => {
  await openApp();
  await fillCheckIn(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen('sign-out-warning');
  await pressButton(page, 'Stay signed in');

  const scrollTarget = page.getByLabel('Type DELETE to confirm');
  await pressButton(page, 'Delete account');
  await captureScreen('delete-account');

  await device.setState({ isOffline: true });
  await confirmAccountDeletion(page);
  await captureScreen('delete-offline', { scrollTarget });
  await device.setState({ isOffline: false });

  const error = { code: -32603, message: '', data: { code: 'INTERNAL_SERVER_ERROR' } };
  consoleMonitor.allowMessage(/500/);
  await page.route(/users\.deleteAccount/, (route) =>
    route.fulfill({ status: 500, json: { error } }),
  );
  await confirmAccountDeletion(page);
  await captureScreen('delete-failed', { scrollTarget });

  await device.pauseRequests('users.deleteAccount');
  await confirmAccountDeletion(page);
  await captureScreen('deleting', { scrollTarget });
});

test('AI off not synced', async ({ page, openApp, device, captureScreen }) => {
  await openApp({ settings: { aiConsent: 'granted' } });
  await pressButton(page, 'Settings');
  await device.setState({ isOffline: true });
  await page.getByRole('switch', { name: /AI/ }).click();
  await pressButton(page, 'Sign out');
  await captureScreen('sign-out-ai-warning');
});
