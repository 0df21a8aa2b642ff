import { randomUUID } from 'node:crypto';
import { openDraft } from '../../src/state/drafts';
import { deleteEntry, saveDraft } from '../../src/state/entry-actions';
import { getEntryStatus } from '../../src/state/sync-status';
import { trackEntry } from '../../src/state/track-entry';
import { createDeviceWithEntry, createSyncedDevice, listSortedTexts } from '../state/test-device';

async function createUnseenRemoteEdit() {
  const { device, entry } = await createDeviceWithEntry();
  device.server.seedEntries([{ ...entry, writeIds: [entry.id, randomUUID()], text: 'Remote' }]);
  return { device, entry };
}

it('keeps both texts of concurrent edits', async () => {
  const { device, entry } = await createUnseenRemoteEdit();

  device.saveEntry({ entryId: entry.id, text: 'Local' });
  await device.runSync();

  expect(listSortedTexts(device.listEntries())).toEqual(['Local', 'Remote']);
});

it('tracks the local text into its conflict copy', async () => {
  const { device, entry } = await createUnseenRemoteEdit();
  const getTrackedEntry = trackEntry(device.account, entry.id);

  device.saveEntry({ entryId: entry.id, text: 'Local' });
  await device.runSync();

  expect(getTrackedEntry().text).toBe('Local');
  expect(getEntryStatus(device.account, getTrackedEntry()).isConflictCopy).toBe(true);
});

it('opens the remote text under the original ID after a conflict', async () => {
  const { device, entry } = await createUnseenRemoteEdit();
  device.saveEntry({ entryId: entry.id, mood: 9 });

  await device.runSync();

  expect(trackEntry(device.account, entry.id)().text).toBe('Remote');
});

it('keeps a remote edit that arrives while the editor is open', async () => {
  const { device, entry } = await createUnseenRemoteEdit();
  const draft = openDraft(device.account, { entryId: entry.id });
  await device.runSync();

  saveDraft(device.account, { ...draft, text: 'Draft' });
  await device.runSync();

  expect(listSortedTexts(device.listEntries())).toEqual(['Draft', 'Remote']);
});

it('does not let a pull overwrite an unsent edit', async () => {
  const { device, entry } = await createUnseenRemoteEdit();
  const syncEnd = device.runSync();
  const releaseResponse = await device.network.holdNextResponse('sync.pullChanges');

  device.saveEntry({ entryId: entry.id, text: 'Unsent' });
  device.network.setOffline(true);
  releaseResponse();
  await syncEnd;

  expect(listSortedTexts(device.listEntries())).toEqual(['Unsent']);
});

it('keeps an edit that the deleting device never saw', async () => {
  const { device, entry } = await createUnseenRemoteEdit();

  deleteEntry(device.account, entry);
  await device.runSync();

  expect(listSortedTexts(device.listEntries())).toEqual(['Remote']);
});

it('removes an entry that another device deleted', async () => {
  const { device, entry } = await createDeviceWithEntry();
  const otherDevice = await createSyncedDevice(device.server);

  deleteEntry(otherDevice.account, entry);
  await otherDevice.runSync();
  await device.runSync();

  expect(device.listEntries()).toEqual([]);
});
