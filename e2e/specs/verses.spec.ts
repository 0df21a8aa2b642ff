import { pressButton, saveCheckIn } from '../harness/check-in-steps';
import { expect, test } from '../harness/fixtures';
import { openTab } from '../harness/open-tab';
import {
  buildSavedVerses,
  dragCardLeft,
  getVerseCard,
  openSavedVerse,
} from '../harness/verse-steps';

const REFERENCE = 'Psalm 119:150';
const savedVerses = buildSavedVerses({ 'PSA 119:150': null });

test('acceptance check 4: changes only the text when switching from KJV to ESV', async ({
  page,
  openApp,
}) => {
  await openApp({ savedVerses });
  await openSavedVerse(page, REFERENCE);
  const kjvText = page.getByText('They draw nigh').filter({ visible: true });
  await kjvText.waitFor();

  await page.getByRole('radio', { name: 'ESV' }).click();

  await expect(page.getByText('[Sample text, not the ESV]')).toBeVisible();
  await expect(kjvText).toHaveCount(0);
  await expect(page.getByRole('heading', { name: REFERENCE })).toBeVisible();
});

test('acceptance check 5: lists a verse saved on Recommendations in Bible Study', async ({
  page,
  openApp,
}) => {
  await openApp({ settings: { aiConsent: 'granted' } });
  await saveCheckIn(page, { text: 'I keep imagining the worst.' });
  const reference = await page.getByRole('heading', { name: /\d:\d/ }).first().innerText();

  await pressButton(page, `Save ${reference}`);
  await pressButton(page, 'Done');
  await openTab(page, 'Bible Study');

  await expect(getVerseCard(page, reference)).toBeVisible();
});

test('acceptance check 5: removes a verse that is swiped away', async ({ page, openApp }) => {
  await openApp({ savedVerses: buildSavedVerses({ '1PE 5:7': null, 'ISA 26:3': null }) });
  await openTab(page, 'Bible Study');

  const releaseCard = await dragCardLeft(getVerseCard(page, '1 Peter 5:7'), 160);
  await releaseCard();

  await expect(getVerseCard(page, '1 Peter 5:7')).toHaveCount(0);
  await expect(getVerseCard(page, 'Isaiah 26:3')).toBeInViewport({ ratio: 1 });
});

test('returns a swiped verse to the list when its note is kept', async ({ page, openApp }) => {
  await openApp({ savedVerses: buildSavedVerses({ '1PE 5:7': 'For the waiting room.' }) });
  await openTab(page, 'Bible Study');
  const releaseCard = await dragCardLeft(getVerseCard(page, '1 Peter 5:7'), 160);
  await releaseCard();

  await pressButton(page, 'Keep');

  await expect(getVerseCard(page, '1 Peter 5:7')).toBeInViewport({ ratio: 1 });
});

test('acceptance check 9: shows the story on Retry once the model recovers', async ({
  page,
  openApp,
  setModelFailing,
}) => {
  await setModelFailing(true);
  await openApp({ settings: { aiConsent: 'granted' } });
  await pressButton(page, 'Story, study and prayer');
  await expect(page.getByRole('heading', { name: "Couldn't prepare this today" })).toBeVisible();

  await setModelFailing(false);
  await pressButton(page, 'Retry');

  await expect(page.getByText('A story written by AI')).toBeVisible();
});

test('opens the longest chapter scrolled to the highlighted verse', async ({ page, openApp }) => {
  await openApp({ savedVerses });
  await openSavedVerse(page, REFERENCE);

  await pressButton(page, 'Read the chapter');

  await expect(page.getByRole('button', { name: /^Verse 150,/ })).toBeInViewport({ ratio: 1 });
});
