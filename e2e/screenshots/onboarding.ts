import { test } from '../harness/screenshot-fixtures';

test('each step', async ({ page, device, captureScreen }) => {
  await device.openSignedOut();
  await device.signIn();
  await page.getByRole('heading', { name: 'Choose your Bible' }).waitFor();
  await captureScreen('translation');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('reminder');

  await page.getByRole('button', { name: 'Remind me' }).click();
  await captureScreen('notification-permission');

  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await captureScreen('theme');
});
