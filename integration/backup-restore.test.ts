import { expect, it } from 'vitest';
import { deleteEntry } from '../mobile/src/state/entry-actions';
import { createBackup } from '../server/test/support/database-backup';
import { setUpTestServer } from '../server/test/support/test-server';
import { createHttpDevice } from './support/http-device';
import { runResetSyncEpoch, startServerProcess } from './support/server-process';

const server = await setUpTestServer();

async function pullJournal({ api }) {
  return api.sync.pullChanges.query({ ...(await api.sync.getEpoch.query()), cursor: 0 });
}

it('uploads from each phone what a restored backup lacks', async () => {
  server.clock.setTime(new Date().toISOString());
  const user = await server.createTestUser();
  const phone = await createHttpDevice(server.serverUrl, user);
  const tablet = await createHttpDevice(server.serverUrl, user);
  const oldEntry = phone.saveEntry('Deleted after the backup');
  await phone.runSync();
  const restoreBackup = await createBackup(server.database);
  deleteEntry(phone.account, oldEntry);
  const newEntry = phone.saveEntry('Written after the backup');
  await phone.runSync();
  const savedVerse = tablet.saveNote('PSA 23:1', 'Only the tablet has this note');
  await tablet.runSync();
  await restoreBackup();
  expect(await pullJournal(user)).toMatchObject({ entries: [oldEntry], savedVerses: [] });

  await runResetSyncEpoch(server);
  const { serverUrl } = await startServerProcess(server);
  for (const device of [phone, tablet]) {
    device.network.apiUrl = serverUrl;
    device.restartApp();
    await device.runSync();
  }

  expect(await user.api.entries.recent.query({ limit: 2 })).toEqual([newEntry]);
  expect((await pullJournal(user)).savedVerses).toEqual([savedVerse]);
});
