import type { Entry } from '@faith-journal/domain/entries/entry';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { pressButton, saveCheckIn } from '../harness/check-in-steps';
import { editEntryText, openEntry } from '../harness/entry-steps';
import { expect, test } from '../harness/fixtures';
import { openTab } from '../harness/open-tab';
import { getLocalDate } from '../harness/time-zone';

function buildDailyEntries(entryCount: number): Entry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry({ localDate: getLocalDate(-1 - index), text: `Entry ${index}.` }),
  );
}

test('finds an old entry as the user types', async ({ page, openApp }) => {
  const oldEntry = buildEntry({ localDate: '2020-05-01', text: 'Couldn’t find the café.' });
  await openApp({ entries: [...buildDailyEntries(150), oldEntry] });
  await openTab(page, 'Journal');

  await page.getByRole('searchbox').pressSequentially("CAFE couldn't");

  await expect(page.getByRole('button', { name: 'Struggling,' })).toHaveText([
    /Couldn’t find the café/,
  ]);
});

test('reveals a new entry in a list that was scrolled down', async ({ page, openApp }) => {
  await openApp({ entries: buildDailyEntries(40), settings: { aiConsent: 'declined' } });
  await openTab(page, 'Journal');
  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();

  await openTab(page, 'Home');
  await saveCheckIn(page, { text: 'Newest words' });
  await pressButton(page, 'Done');
  await openTab(page, 'Journal');

  await expect(page.getByRole('button', { name: 'Anxious. Newest words' })).toBeInViewport();
});

test('scrolls to the entries of a pressed day on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ entries: [buildEntry({ localDate: getLocalDate() })] });
  await openTab(page, 'Journal');
  await pressButton(page, 'Calendar');

  await page.getByRole('button', { name: '1 check-in' }).click();

  await expect(page.getByRole('button', { name: 'Still waiting' })).toBeInViewport({ ratio: 0.8 });
});

test('shows an edit on a second device after it reconnects', async ({
  page,
  openApp,
  secondDevice,
}) => {
  await openApp({ entries: buildDailyEntries(1) });
  await secondDevice.openSignedOut();
  await secondDevice.signIn();
  await openEntry(secondDevice.page, 'Entry 0.');
  await secondDevice.setState({ isOffline: true });
  await openEntry(page, 'Entry 0.');
  const response = page.waitForResponse(/entries\.update/);
  await editEntryText(page, 'The results were clear.');
  await response;

  await secondDevice.setState({ isOffline: false });

  await expect(
    secondDevice.page.getByText('The results were clear.').filter({ visible: true }),
  ).toHaveCount(1);
});
