import { randomUUID } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import {
  getSavedVerse,
  restoreSavedVerse,
  saveVerse,
  setVerseNote,
  unsaveVerse,
} from '../../src/state/saved-verses';
import { createTestDevice } from './test-device';

const REF = parseRefKey('JHN 3:16');

async function createSavedVerse() {
  const { account, server, runSync } = createTestDevice();
  const verse = setVerseNote(account, saveVerse(account, REF), 'Original');
  await runSync();
  return { account, server, runSync, verse };
}

it('removes an unsaved verse from the server', async () => {
  const { account, server, runSync, verse } = await createSavedVerse();

  unsaveVerse(account, verse);
  await runSync();

  expect(server.listSavedVerses()).toEqual([]);
});

it('restores the note on undo after the deletion has synced', async () => {
  const { account, server, runSync, verse } = await createSavedVerse();
  unsaveVerse(account, verse);
  await runSync();

  restoreSavedVerse(account, verse);
  await runSync();

  expect(server.listSavedVerses()).toMatchObject([{ note: 'Original', savedAt: verse.savedAt }]);
});

it('joins a note that arrives while the editor is open', async () => {
  const { account, server, runSync, verse } = await createSavedVerse();
  server.seedSavedVerse({ ...verse, writeIds: [...verse.writeIds, randomUUID()], note: 'Remote' });
  await runSync();

  setVerseNote(account, verse, 'Local');
  await runSync();

  expect(getSavedVerse(account, REF).note).toMatch(/^Remote.+Local$/s);
});

it('refuses a note above the limit', async () => {
  const { account, verse } = await createSavedVerse();

  expect(() => setVerseNote(account, verse, 'a'.repeat(1001))).toThrow('at most 1000 characters');
});
