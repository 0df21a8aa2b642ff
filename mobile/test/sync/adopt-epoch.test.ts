import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { deleteEntry } from '../../src/state/entry-actions';
import { saveVerse, setVerseNote } from '../../src/state/saved-verses';
import { updateSettings } from '../../src/state/settings';
import { createDeviceWithEntry, createSyncedDevice, listSortedTexts } from '../state/test-device';

async function createBackedUpDevice() {
  const { device, entry } = await createDeviceWithEntry();
  device.server.updateUser({ aiConsent: 'granted' });
  const restoreBackup = device.server.createBackup();
  async function syncThenRestore() {
    await device.runSync();
    restoreBackup();
  }
  return { device, entry, syncThenRestore };
}

it('uploads the entries that a restored backup lacks', async () => {
  const { device, syncThenRestore } = await createBackedUpDevice();
  device.saveEntry({ text: 'After the backup' });
  await syncThenRestore();

  await device.runSync();

  expect(listSortedTexts(device.server.listEntries())).toEqual(['After the backup', 'Original']);
});

it('repeats a deletion that a restored backup lacks', async () => {
  const { device, entry, syncThenRestore } = await createBackedUpDevice();
  deleteEntry(device.account, entry);
  await syncThenRestore();

  await device.runSync();

  expect(device.server.listEntries()).toEqual([]);
});

it('uploads a note that a restored backup lacks', async () => {
  const { device, syncThenRestore } = await createBackedUpDevice();
  setVerseNote(device.account, saveVerse(device.account, parseRefKey('JHN 3:16')), 'My note');
  await syncThenRestore();

  await device.runSync();

  expect(device.server.listSavedVerses()).toMatchObject([{ note: 'My note' }]);
});

it('repeats a withdrawal of consent that a restored backup lacks', async () => {
  const { device, syncThenRestore } = await createBackedUpDevice();
  updateSettings(device.account, { aiConsent: 'declined' });
  await syncThenRestore();

  await device.runSync();

  expect(device.server.getUser().aiConsent).toBe('declined');
});

it('repeats a withdrawal of consent when another setting is pushed first', async () => {
  const { device, syncThenRestore } = await createBackedUpDevice();
  updateSettings(device.account, { aiConsent: 'declined' });
  await syncThenRestore();

  updateSettings(device.account, { theme: 'dark' });
  await device.runSync();

  expect(device.server.getUser().aiConsent).toBe('declined');
});

it('resends again after an interrupted resend', async () => {
  const { device, syncThenRestore } = await createBackedUpDevice();
  const savedVerse = saveVerse(device.account, parseRefKey('JHN 3:16'));
  await syncThenRestore();
  device.network.dropNextResponse('entries.createMany');
  await device.runSync();

  await device.runSync();

  expect(device.server.listSavedVerses()).toEqual([savedVerse]);
});

it('drops a conflict copy that the restored server stores under another ID', async () => {
  const { device, entry, syncThenRestore } = await createBackedUpDevice();
  const otherDevice = await createSyncedDevice(device.server);
  otherDevice.saveEntry({ entryId: entry.id, text: 'Remote', localDate: '2027-01-01' });
  await otherDevice.runSync();
  const copyId = device.saveEntry({ entryId: entry.id, text: 'Local' }).writeIds.at(-1);
  await syncThenRestore();

  // After a restart the newest date is resent first, so the copy replaces the original row.
  device.restartApp();
  await device.runSync();

  expect(device.getEntry(copyId)).toBeUndefined();
  expect(listSortedTexts(device.listEntries())).toEqual(['Local', 'Remote']);
});
