import { pressButton } from '../harness/check-in-steps';
import { holdChunkedWork } from '../harness/hold-chunked-work';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';

test('new account', async ({ page, openApp, device, captureScreen }) => {
  const restoreRequests = await device.pauseRequests('sync.pullChanges');
  await openApp();
  await openTab(page, 'Journal');
  await captureScreen('first-download');

  await restoreRequests();
  await page.getByText('Your first page is waiting.').waitFor();
  await captureScreen('empty');

  await pressButton(page, 'Calendar');
  await captureScreen('calendar-empty');
});

test('sample journal', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasSampleJournal: true });
  await page.getByRole('progressbar', { name: 'Journal download' }).waitFor({ state: 'detached' });
  await openTab(page, 'Journal');
  await captureScreen('entries');

  await page.getByRole('searchbox').fill('pray');
  await captureScreen('search');

  await page.getByRole('searchbox').fill('lighthouse');
  await page.getByRole('checkbox', { name: 'Grateful' }).click();
  await captureScreen('no-matches');

  await pressButton(page, 'Calendar');
  await pressButton(page, 'Previous month');
  await captureScreen('calendar');

  await page.getByRole('button', { name: /choose a month/ }).click();
  await captureScreen('month-picker');
});

test('first search', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasSampleJournal: true });
  await page.getByRole('progressbar', { name: 'Journal download' }).waitFor({ state: 'detached' });
  await openTab(page, 'Journal');
  await holdChunkedWork(page);

  await page.getByRole('searchbox').fill('pray');
  await captureScreen('first-search');
});
