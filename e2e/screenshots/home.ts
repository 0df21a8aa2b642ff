import { fillCheckIn, pressButton, saveCheckIn } from '../harness/check-in-steps';
import { test } from '../harness/screenshot-fixtures';

test('new account', async ({ page, openApp, device, captureScreen }) => {
  const restoreRequests = await device.pauseRequests('dailyVerses.ensure');
  await openApp({ settings: { aiConsent: 'declined' } });
  await captureScreen('loading');

  await restoreRequests();
  await page.getByLabel(/^Verse of the Day\./).waitFor();
  await captureScreen('empty');

  await saveCheckIn(page, {
    mood: 8,
    tagLabels: ['Grateful'],
    text: 'The results came back clear.',
  });
  await pressButton(page, 'Done');
  await captureScreen('checked-in');

  await device.setState({ isOffline: true });
  await saveCheckIn(page, { mood: 6, tagLabels: ['Tired'], text: 'On the train, with no signal.' });
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Syncing' }).waitFor();
  await captureScreen('offline');

  await fillCheckIn(page);
  await pressButton(page, 'Close');
  await captureScreen('draft');
});

test('sample journal', async ({ page, openApp, device, captureScreen }) => {
  const restoreRequests = await device.pauseRequests('sync.pullChanges');
  await openApp({ hasSampleJournal: true });
  const progressBar = page.getByRole('progressbar', { name: 'Journal download' });
  await captureScreen('first-download', { scrollTarget: progressBar });

  await restoreRequests();
  await progressBar.waitFor({ state: 'detached' });
  await page.getByLabel(/^Verse of the Day\./).waitFor();
  await captureScreen('sample-journal', { scrollTarget: page.getByText('Recent Journey') });
});

test('new phone', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings: { reminderEnabled: true } });
  await captureScreen('reminder-notice', { scrollTarget: page.getByText('Your daily reminder') });
});
