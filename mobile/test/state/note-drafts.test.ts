import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { joinNotes } from '@faith-journal/domain/sync/joined-note';
import {
  listOrphanedNoteDrafts,
  openNoteDraft,
  saveNoteDraft,
  writeNoteDraft,
} from '../../src/state/note-drafts';
import {
  getSavedVerse,
  restoreSavedVerse,
  saveVerse,
  setVerseNote,
  unsaveVerse,
} from '../../src/state/saved-verses';
import { hasUnsyncedData } from '../../src/state/sync-status';
import { createTestDevice } from './test-device';

const REF = parseRefKey('1PE 5:7');

async function createDeviceWithNoteDraft() {
  const { account, runSync } = createTestDevice();
  const baseVerse = setVerseNote(account, saveVerse(account, REF), 'Original');
  await runSync();
  writeNoteDraft(account, { baseVerse, text: 'Draft' });
  return { account, baseVerse, runSync };
}

it('counts a note draft as unsynced data', async () => {
  const { account } = await createDeviceWithNoteDraft();

  expect(hasUnsyncedData(account)).toBe(true);
});

it('counts the draft of an unsaved verse as unsynced data', async () => {
  const { account, baseVerse, runSync } = await createDeviceWithNoteDraft();

  unsaveVerse(account, baseVerse);
  await runSync();

  expect(hasUnsyncedData(account)).toBe(true);
});

it('does not list the draft of a saved verse as orphaned', async () => {
  const { account } = await createDeviceWithNoteDraft();

  expect(listOrphanedNoteDrafts(account)).toEqual([]);
});

it.each([' ', 'Original'])('does not list a draft of "%s" as orphaned', async (text) => {
  const { account, baseVerse } = await createDeviceWithNoteDraft();
  writeNoteDraft(account, { baseVerse, text });

  unsaveVerse(account, baseVerse);

  expect(listOrphanedNoteDrafts(account)).toEqual([]);
});

it('saves the verse again with a draft whose unsave is still queued', async () => {
  const { account, baseVerse } = await createDeviceWithNoteDraft();
  unsaveVerse(account, baseVerse);

  saveNoteDraft(account, listOrphanedNoteDrafts(account)[0]);

  expect(getSavedVerse(account, REF).note).toBe('Draft');
});

it('replaces the note with a draft that is resumed after Undo', async () => {
  const { account, baseVerse } = await createDeviceWithNoteDraft();
  unsaveVerse(account, baseVerse);
  const restoredVerse = restoreSavedVerse(account, baseVerse);

  saveNoteDraft(account, openNoteDraft(account, restoredVerse));

  expect(getSavedVerse(account, REF).note).toBe('Draft');
});

it('joins a resumed draft with a note that changed meanwhile', async () => {
  const { account, baseVerse } = await createDeviceWithNoteDraft();
  const changedVerse = setVerseNote(account, baseVerse, 'Changed');

  saveNoteDraft(account, openNoteDraft(account, changedVerse));

  expect(getSavedVerse(account, REF).note).toBe(joinNotes('Changed', 'Draft'));
});

it('does not repeat the text of a draft whose note an import extended', async () => {
  const { account, baseVerse } = await createDeviceWithNoteDraft();
  const extendedVerse = setVerseNote(account, baseVerse, joinNotes('Original', 'Imported'));

  saveNoteDraft(account, openNoteDraft(account, extendedVerse));

  expect(getSavedVerse(account, REF).note).toBe(joinNotes('Imported', 'Draft'));
});

it('removes a draft whose save a crash interrupted', () => {
  const device = createTestDevice();
  const draft = { baseVerse: saveVerse(device.account, REF), text: 'Saved' };
  writeNoteDraft(device.account, draft);
  device.keyValueStore.setWriteLimit(1);
  expect(() => saveNoteDraft(device.account, draft)).toThrow('write limit');

  device.restartApp();

  expect(device.listStoreKeys('noteDraft/')).toEqual([]);
});
