import { randomUUID } from 'node:crypto';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { pressButton } from '../harness/check-in-steps';
import { editEntryText, openEntry } from '../harness/entry-steps';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { getLocalDate } from '../harness/time-zone';

const TEXT =
  'Still waiting on the results. I keep checking my phone and imagining the worst. I want to trust God with this, but tonight I mostly feel small and far away from him.';

function buildEntryWithVerses(overrides: Partial<Entry> = {}): Entry {
  const entry = buildEntry({
    localDate: getLocalDate(-3),
    localTime: '22:48',
    tags: ['anxious', 'tired'],
    text: TEXT,
    ...overrides,
  });
  return { ...entry, recommendations: matchPassages(entry, []) };
}

test('content', async ({ page, openApp, api, device, captureScreen }) => {
  const moodOnlyEntry = buildEntry({ localDate: getLocalDate(), mood: 10, tags: [], text: '' });
  const crisisEntry = buildEntryWithVerses({ mood: 1, text: 'I don’t want to be alive anymore.' });
  await openApp({ entries: [buildEntryWithVerses(), crisisEntry, moodOnlyEntry] });
  await openEntry(page, 'Still waiting');
  await captureScreen('verses');

  await pressButton(page, 'Back');
  await openEntry(page, 'In the depths,');
  await captureScreen('safety-card');

  await pressButton(page, 'Back');
  await openEntry(page, 'Overflowing,');
  await captureScreen('mood-only');

  const { id } = moodOnlyEntry;
  const { syncEpoch } = await api.sync.getEpoch.query();
  await device.setState({ isOffline: true });
  await api.entries.remove.mutate({
    syncEpoch,
    tombstone: { id, writeIds: [id, randomUUID()], isDeleted: true },
  });
  await device.setState({ isOffline: false });
  await page.getByRole('heading', { name: 'This entry was deleted' }).waitFor();
  await captureScreen('deleted');
});

test('sync states', async ({ page, openApp, device, consoleMonitor, captureScreen }) => {
  const [id, copyId] = [randomUUID(), randomUUID()];
  const entries = [
    buildEntryWithVerses({ localDate: getLocalDate(), mood: 7, text: 'First draft' }),
    buildEntryWithVerses({
      id: copyId,
      writeIds: [id, copyId],
      localDate: getLocalDate(-1),
      text: 'Written on the tablet.',
    }),
    buildEntryWithVerses({ id, writeIds: [id, randomUUID()] }),
  ];
  await openApp({ entries });
  await openTab(page, 'Journal');
  await openEntry(page, 'Second copy');
  await captureScreen('conflict-copy');

  await pressButton(page, 'Back');
  const error = {
    code: -32600,
    message: 'entry.text must have at most 5000 characters',
    data: { code: 'BAD_REQUEST' },
  };
  consoleMonitor.allowMessage(/entries\.update/);
  await page.route(/entries\.update/, (route) => route.fulfill({ status: 400, json: { error } }));
  await openEntry(page, 'First draft');
  await editEntryText(page, 'A long walk by the river.');
  await page.getByRole('button', { name: 'Edit and try again' }).waitFor();
  await captureScreen('rejected');

  await pressButton(page, 'Back');
  await device.setState({ isOffline: true });
  await openEntry(page, 'Second copy');
  await editEntryText(page, 'On the train, with no signal.');
  await pressButton(page, 'Edit entry');
  await page.getByLabel('Journal entry').fill('One more thought');
  await pressButton(page, 'Close');
  await captureScreen('offline-with-draft');

  await pressButton(page, 'Back');
  await captureScreen('journal-marks', { scrollTarget: page.getByRole('searchbox') });
});
