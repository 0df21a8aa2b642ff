import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { createSignedInClient } from '../../mobile/dev/api/api-session';
import { pressButton } from '../harness/check-in-steps';
import { expect, test } from '../harness/fixtures';
import {
  chooseImportFile,
  confirmAccountDeletion,
  exportJson,
  openSettingsPage,
} from '../harness/settings-steps';
import { TIME_ZONE } from '../harness/time-zone';

function parseJournal(json: string) {
  const { entries, savedVerses } = JSON.parse(json);
  return { entries, savedVerses: new Set(savedVerses) };
}

test('gives a new account the same journal from an export', async ({
  page,
  openApp,
  secondDevice,
  apiUrl,
  userId,
}) => {
  await openApp({ hasSampleJournal: true });
  const originalJson = await exportJson(page);
  const newUserId = `${userId}-new`;
  const newAccountApi = await createSignedInClient(apiUrl, newUserId, TIME_ZONE);
  await newAccountApi.users.updateSettings.mutate({ onboarded: true });
  await secondDevice.setState({ userId: newUserId });
  await secondDevice.openSignedOut();
  await secondDevice.signIn();

  await openSettingsPage(secondDevice.page, 'Import entries');
  await chooseImportFile(secondDevice.page, originalJson, 'journal.json');
  await pressButton(secondDevice.page, 'Add to my journal');
  await pressButton(secondDevice.page, 'Open my journal');
  await secondDevice.restartApp();

  expect(parseJournal(await exportJson(secondDevice.page))).toEqual(parseJournal(originalJson));
});

test('erases the journal from a second phone after account deletion', async ({
  page,
  openApp,
  secondDevice,
  consoleMonitor,
  userId,
}) => {
  // The browser logs the response that tells the second phone of the deletion.
  consoleMonitor.allowMessage(/401/);
  await openApp({ entries: [buildEntry({ text: 'A private thought.' })] });
  await secondDevice.openSignedOut();
  await secondDevice.signIn();
  await secondDevice.page.getByText('A private thought.').waitFor();
  await secondDevice.setState({ lifecycleState: 'background' });

  await openSettingsPage(page, 'Delete account');
  await confirmAccountDeletion(page);
  await page.getByRole('button', { name: 'Sign in with Apple' }).waitFor();
  await secondDevice.setState({ lifecycleState: 'active' });

  await expect(secondDevice.page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  const storageKeys = await secondDevice.page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.includes(userId))).toEqual([]);
});
