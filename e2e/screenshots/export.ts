import { pressButton } from '../harness/check-in-steps';
import { holdChunkedWork } from '../harness/hold-chunked-work';
import { test } from '../harness/screenshot-fixtures';
import { openSettingsPage } from '../harness/settings-steps';

test('sample journal', async ({ page, openApp, device, captureScreen }) => {
  const restoreRequests = await device.pauseRequests('sync.pullChanges');
  await openApp({ hasSampleJournal: true });
  await openSettingsPage(page, 'Export journal');
  await captureScreen('first-download');

  await restoreRequests();
  await page.getByRole('radio', { name: /PDF/ }).click();
  await captureScreen('formats');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('simulated write failure');
    };
  });
  await pressButton(page, 'Export as PDF');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('failed');

  await holdChunkedWork(page);
  await pressButton(page, 'Try again');
  await captureScreen('progress');
});

test('new account', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openSettingsPage(page, 'Export journal');
  await captureScreen('empty');
});
