import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';

test.use({ locale: 'en-GB' });

test('day first', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasSampleJournal: true });
  await page.getByLabel(/^Verse of the Day\./).waitFor();
  await page.getByRole('progressbar', { name: 'Journal download' }).waitFor({ state: 'detached' });
  await captureScreen('home');

  await openTab(page, 'Journal');
  await page.getByRole('heading', { name: 'Yesterday' }).hover();
  await page.mouse.wheel(0, 400);
  await captureScreen('journal');

  await openTab(page, 'Bible Study');
  await captureScreen('bible-study');

  await openTab(page, 'Insights');
  await captureScreen('insights', { scrollTarget: page.getByRole('slider') });
});
