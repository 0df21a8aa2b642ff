import path from 'node:path';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { pressButton } from '../harness/check-in-steps';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { getLocalDate } from '../harness/time-zone';
import { buildSavedVerses, openSavedVerse } from '../harness/verse-steps';

const savedVerses = buildSavedVerses({ 'MAT 11:28': null, 'PSA 23:1-6': null });

test('panels', async ({ page, openApp, device, captureScreen }) => {
  const recommendations = [{ ref: parseRefKey('MAT 11:28'), reason: 'Rest for the weary' }];
  const entries = [3, 4, 2, 6, 5, 3].map((mood, index) =>
    buildEntry({ mood, recommendations, localDate: getLocalDate(-20 * (index + 1)) }),
  );
  await device.setClock({ localDate: getLocalDate(1) });
  const restoreRequests = await device.pauseRequests('generatedTexts.ensure');
  await openApp({ settings: { aiConsent: 'granted' }, savedVerses, entries });
  await openSavedVerse(page, 'Matthew 11:28');
  await captureScreen('loading');

  await restoreRequests();
  await page.getByText('A story written by AI').waitFor();
  await captureScreen('story');
  await page.mouse.wheel(0, 50);
  await captureScreen('scene-fade');
  await captureScreen('story-end', { scrollTarget: page.getByLabel('Report this story') });

  await openTab(page, 'Study');
  await captureScreen('study', { scrollTarget: page.getByText('Read it twice') });

  await openTab(page, 'Prayer');
  await captureScreen('prayer', { scrollTarget: page.getByLabel('Pray step by step') });
});

test('unavailable panels', async ({ page, openApp, device, captureScreen, setModelFailing }) => {
  await device.setClock({ localDate: getLocalDate(-1) });
  await openApp({ savedVerses });
  await openSavedVerse(page, 'Matthew 11:28');
  await page.getByRole('radio', { name: 'ESV' }).click();
  await captureScreen('consent-unset', { scrollTarget: page.getByLabel('Explore this verse') });

  await pressButton(page, 'Turn on AI');
  await captureScreen('consent-sheet');

  await pressButton(page, 'Don’t use AI');
  await captureScreen('ai-off', {
    scrollTarget: page.getByRole('heading', { name: 'AI is turned off' }),
  });

  await setModelFailing(true);
  await pressButton(page, 'Turn on AI');
  await pressButton(page, 'Use AI');
  await captureScreen('failed', { scrollTarget: page.getByLabel('Retry') });

  await device.setState({ isOffline: true });
  await page.getByRole('radio', { name: 'NLT' }).click();
  await openTab(page, 'Study');
  await captureScreen('offline', { scrollTarget: page.getByLabel('Retry') });
});

test('sharing', async ({ page, openApp, device, captureScreen }) => {
  await page.route(/verses\.listTranslations/, (route) =>
    route.fulfill({ json: { result: { data: ['ESV'] } } }),
  );
  await device.setClock({ localDate: getLocalDate(-3) });
  await openApp({ settings: { translation: 'ESV' }, savedVerses });
  await openSavedVerse(page, 'Psalm 23:1-6');
  await captureScreen('long-passage', { scrollTarget: page.getByText('Not available right now') });

  await pressButton(page, 'Share Psalm 23:1-6');
  await captureScreen('share-long-passage');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openSavedVerse(page, 'Matthew 11:28');
  await pressButton(page, 'Share Matthew 11:28');
  await captureScreen('share');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share picture'),
  ]);
  await download.saveAs(path.join(__dirname, '../../screenshots/verse-detail/shared-picture.png'));
});
