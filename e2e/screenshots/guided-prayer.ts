import { pressButton } from '../harness/check-in-steps';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { buildSavedVerses, openSavedVerse } from '../harness/verse-steps';

test('steps', async ({ page, openApp, captureScreen }) => {
  await openApp({
    settings: { aiConsent: 'granted' },
    savedVerses: buildSavedVerses({ 'PHP 4:6-7': null }),
  });
  await openSavedVerse(page, 'Philippians 4:6-7');
  await openTab(page, 'Prayer');
  await pressButton(page, 'Pray step by step');
  await captureScreen('passage');

  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Read aloud');
  await captureScreen('step');
});
