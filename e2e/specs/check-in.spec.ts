import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { curlQuotes } from '@faith-journal/domain/text/curl-quotes';
import { fillCheckIn, getMoodPosition, pressButton, saveCheckIn } from '../harness/check-in-steps';
import { expect, test } from '../harness/fixtures';

const TEXT = 'I keep checking my phone and imagining the worst.';
const MINUTE_MS = 60_000;
const SAVE_VERSE_LABEL = /^Save .+ \d+:\d+/;

test('acceptance check 2: shows three references with reasons after the first save', async ({
  page,
  openApp,
  api,
}) => {
  await openApp();

  await saveCheckIn(page, { mood: 3, tagLabels: ['Anxious'], text: TEXT });
  await pressButton(page, 'Use AI');

  await expect(page.getByRole('button', { name: SAVE_VERSE_LABEL })).toHaveCount(3);
  const entries = await api.entries.recent.query({ limit: 2 });
  expect(entries).toMatchObject([
    { mood: 3, tags: ['anxious'], isModelEligible: true, recommendations: { length: 3 } },
  ]);
  for (const { ref, reason } of entries.flatMap((entry) => entry.recommendations)) {
    await expect(page.getByRole('heading', { name: formatRef(ref), exact: true })).toBeVisible();
    await expect(page.getByText(curlQuotes(reason))).toBeVisible();
  }
});

test('acceptance check 2: lists the saved entry on Home', async ({ page, openApp }) => {
  await openApp({ settings: { aiConsent: 'granted' } });

  await saveCheckIn(page, { mood: 3, text: TEXT });
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Struggling/ })).toContainText(TEXT);
});

test('acceptance check 6: shows the verses of an offline entry after reconnecting', async ({
  page,
  openApp,
  device,
  api,
}) => {
  await openApp({ settings: { aiConsent: 'granted' } });
  await device.setState({ isOffline: true });
  await saveCheckIn(page, { text: TEXT });
  const offlineMessage = page.getByText("Verses will appear once you're online");
  await offlineMessage.waitFor();

  await device.setState({ isOffline: false });

  await expect(offlineMessage).toBeHidden();
  await expect(page.getByRole('button', { name: SAVE_VERSE_LABEL })).toHaveCount(3);
  expect(await api.entries.recent.query({ limit: 2 })).toMatchObject([
    { text: TEXT, recState: 'ready' },
  ]);
});

test('leaves the consent question unanswered after a double tap on Save', async ({
  page,
  openApp,
}) => {
  await page.clock.install();
  await openApp();
  await fillCheckIn(page);
  // With timers paused, a slow machine cannot delay the second tap past the screen's input delay.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick({ delay: 50 });

  await expect(page.getByRole('dialog')).toContainText('Anthropic’s Claude');
});

test('resumes a draft after the app is killed', async ({ page, openApp, device }) => {
  await openApp();
  await fillCheckIn(page, { text: TEXT });

  await device.restartApp();
  await page.getByRole('button', { name: 'Continue your check-in' }).click();

  await expect(page.getByLabel('Journal entry')).toHaveValue(TEXT);
});

test('follows a drag along the mood slider', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Check in');
  const slider = page.getByRole('slider', { name: 'Mood' });

  await slider.hover({ position: await getMoodPosition(page, 5) });
  await page.mouse.down();
  for (const mood of [6, 7, 9]) await slider.hover({ position: await getMoodPosition(page, mood) });

  await expect(slider).toHaveAttribute('aria-valuetext', 'Wonderful, 9 of 10');
});
