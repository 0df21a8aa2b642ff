import { pressButton } from '../harness/check-in-steps';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { buildSavedVerses, openSavedVerse } from '../harness/verse-steps';

test('reader', async ({ page, openApp, captureScreen }) => {
  await openApp({ savedVerses: buildSavedVerses({ 'PSA 119:150': null }) });
  await openSavedVerse(page, 'Psalm 119:150');
  await pressButton(page, 'Read the chapter');
  await captureScreen('highlight');

  await pressButton(page, 'Next chapter');
  await pressButton(page, 'Next chapter');
  await captureScreen('chapter');

  await pressButton(page, 'Psalm 121, choose another chapter');
  await openTab(page, 'New Testament');
  await captureScreen('books');

  await pressButton(page, 'Acts, 28 chapters');
  await captureScreen('chapter-grid');

  await pressButton(page, 'Acts 8');
  await openTab(page, 'WEB');
  await page.getByRole('button', { name: 'Verse 38.' }).click();
  await captureScreen('selection-and-omitted-verse', {
    scrollTarget: page.getByRole('button', { name: 'Verse 37.' }),
  });
});
