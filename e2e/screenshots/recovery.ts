import { test } from '../harness/screenshot-fixtures';

test('damaged store', async ({ page, openApp, device, userId, captureScreen }) => {
  async function restartWithStoredValue(key: string, value: string): Promise<void> {
    const item = { key: `account/${userId}/${key}`, value };
    await page.evaluate((item) => localStorage.setItem(item.key, item.value), item);
    await device.restartApp();
  }

  await openApp();
  await restartWithStoredValue('draft/1', '{"text":"Half a thou');
  await captureScreen('unreadable-draft', { scrollTarget: page.getByText('It hadn’t synced') });

  await restartWithStoredValue('formatVersion', '99');
  await page.getByText('This app needs an update').waitFor();
  await captureScreen('update-required');
});
