import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import type { Page } from '@playwright/test';
import { pressButton, saveCheckIn } from '../harness/check-in-steps';
import { test } from '../harness/screenshot-fixtures';

async function waitForVerses(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Save \w/ })
    .first()
    .waitFor();
}

test('first save', async ({ page, openApp, device, captureScreen }) => {
  await openApp();
  await saveCheckIn(page);
  await captureScreen('consent');

  const restoreRequests = await device.pauseRequests('sync.pullChanges');
  await pressButton(page, 'Use AI');
  await captureScreen('loading');

  await restoreRequests();
  await waitForVerses(page);
  await captureScreen('ready');
});

test('other states', async ({ page, openApp, device, setModelFailing, captureScreen }) => {
  await openApp({ settings: { aiConsent: 'granted' } });
  await saveCheckIn(page, { tagLabels: [], text: '' });
  await captureScreen('no-words');

  await pressButton(page, 'Done');
  await saveCheckIn(page, { mood: 1, text: 'I do not want to be alive anymore.' });
  await waitForVerses(page);
  await captureScreen('safety');

  await pressButton(page, 'Done');
  await setModelFailing(true);
  await saveCheckIn(page);
  await page.getByText('In the meantime').waitFor();
  await captureScreen('failed');

  await pressButton(page, 'Done');
  await device.setState({ isOffline: true });
  await saveCheckIn(page);
  await captureScreen('offline');
});

test('in Entry Detail', async ({ page, openApp, captureScreen }) => {
  const recommendations = [
    {
      ref: parseRefKey('1PE 5:7'),
      reason: 'You don’t have to carry the waiting alone.',
      isModelWritten: true as const,
    },
  ];
  await openApp({
    entries: [buildEntry({ recommendations }), buildEntry({ text: 'An imported day.' })],
  });
  await page.getByText('Still waiting').click();
  await captureScreen('ai-reasons', { scrollTarget: page.getByText('Reasons written by AI') });

  await pressButton(page, 'Back');
  await page.getByText('An imported day.').click();
  await captureScreen('no-verses', { scrollTarget: page.getByText('Find verses') });
});
