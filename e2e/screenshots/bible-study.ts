import { joinNotes } from '@faith-journal/domain/sync/joined-note';
import { pressButton } from '../harness/check-in-steps';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { buildSavedVerses, dragCardLeft, getVerseCard } from '../harness/verse-steps';

const NOTE = 'Read this in the waiting room. All of it, not only the big things. ';
const REJECTION = {
  code: -32600,
  message: 'record.note is not valid',
  data: { code: 'BAD_REQUEST' },
};

test('empty', async ({ page, openApp, device, captureScreen }) => {
  const restoreRequests = await device.pauseRequests('sync.pullChanges');
  await openApp();
  await openTab(page, 'Bible Study');
  await captureScreen('first-download');

  await restoreRequests();
  await page.getByText('Save verses to build your study.').waitFor();
  await captureScreen('empty');
});

test('list', async ({ page, openApp, captureScreen }) => {
  await openApp({
    savedVerses: buildSavedVerses({
      '1PE 5:7': NOTE,
      '1TH 5:16-18': null,
      'ISA 26:3': null,
      'PSA 34:18': null,
    }),
  });
  await openTab(page, 'Bible Study');
  await captureScreen('list', { scrollTarget: getVerseCard(page, '1 Peter 5:7') });

  await captureScreen('long-reference', {
    scrollTarget: page.getByRole('heading', { name: '1 Thessalonians' }),
  });

  const releaseCard = await dragCardLeft(getVerseCard(page, 'Isaiah 26:3'), 130);
  await captureScreen('swipe');

  await releaseCard();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen('undo');
  await pressButton(page, 'Undo');

  await page.route(/saved\.toggle/, (route) => route.fulfill({ json: { error: REJECTION } }));
  await page.getByRole('button', { name: 'Edit your note on 1 Peter 5:7' }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(`${NOTE}Even the small ones.`);
  await captureScreen('note', { scrollTarget: page.getByRole('textbox') });

  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Not synced' }).waitFor();
  await captureScreen('rejected');
});

test('joined note', async ({ page, openApp, device, captureScreen }) => {
  const note = joinNotes(NOTE.repeat(8), 'Mom had this on her fridge. '.repeat(20));
  await openApp({ savedVerses: buildSavedVerses({ '1TH 5:16-17': note, 'PSA 34:18': null }) });
  await openTab(page, 'Bible Study');
  await page.getByRole('button', { name: 'Edit your note' }).click();
  await captureScreen('joined-note');

  await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE.repeat(16));
  await captureScreen('note-too-long');

  await pressButton(page, 'Back');
  await captureScreen('note-draft');

  await page.getByRole('button', { name: 'Save 1 Thessalonians' }).click();
  await captureScreen('unsave-confirmation');

  await pressButton(page, 'Remove');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await device.restartApp();
  await openTab(page, 'Bible Study');
  await captureScreen('orphaned-draft');
});
