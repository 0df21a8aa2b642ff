import { test } from '../harness/screenshot-fixtures';

test('first launch', async ({ page, device, captureScreen }) => {
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).waitFor();
  await captureScreen('first-launch');
});

test('in progress', async ({ page, device, captureScreen }) => {
  await device.pauseRequests('auth.createNonce');
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await page.getByRole('button', { name: 'Signing in' }).waitFor();
  await captureScreen('in-progress');
});

test('offline', async ({ page, device, captureScreen }) => {
  await device.setState({ isOffline: true });
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await captureScreen('offline', { scrollTarget: page.getByRole('alert') });
});
