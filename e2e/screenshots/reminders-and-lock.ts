import { expect } from '../harness/fixtures';
import { test } from '../harness/screenshot-fixtures';

test('settings rows', async ({ page, device, openApp, captureScreen }) => {
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await device.setState({ notificationPermission: 'denied', hasScreenLock: false });
  await openApp();
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen('settings-unavailable', { scrollTarget: reminderSwitch });

  await page.getByRole('button', { name: 'Enable in Settings' }).click();
  await device.setState({ lifecycleState: 'background' });
  await captureScreen('cover');

  await device.setState({ notificationPermission: 'granted', hasScreenLock: true });
  await device.setState({ lifecycleState: 'active' });
  await captureScreen('settings-available', { scrollTarget: reminderSwitch });
});

test('lock screen', async ({ page, device, openApp, captureScreen }) => {
  const lockSwitch = page.getByRole('switch', { name: 'Lock with Face ID' });
  await openApp();
  await page.getByRole('button', { name: 'Settings' }).click();
  await lockSwitch.click();
  await expect(lockSwitch).toBeEnabled();
  await device.setState({ isUnlockFailing: true, lifecycleState: 'background' });
  await captureScreen('locked');

  await device.setState({ lifecycleState: 'active' });
  await page.getByText('Your journal is still locked').first().waitFor();
  await captureScreen('unlock-failed');
});
