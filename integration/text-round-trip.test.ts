import { MAX_ENTRY_TEXT_LENGTH } from '@faith-journal/domain/entries/entry';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { listSavedVerses, queueSavedVerse } from '../mobile/src/state/saved-verses';
import { getRejectionReason } from '../mobile/src/state/sync-status';
import { buildSavedVerse, UNUSUAL_TEXTS } from '../server/test/support/build-records';
import { setUpTestServer } from '../server/test/support/test-server';
import { createHttpDevice } from './support/http-device';

const { createTestUser, serverUrl } = await setUpTestServer();

async function createPhone() {
  const user = await createTestUser();
  const phone = await createHttpDevice(serverUrl, user);
  /** The restart makes the phone upload what its store holds, not what it had in memory. */
  async function syncToNewDevice() {
    phone.restartApp();
    await phone.runSync();
    return createHttpDevice(serverUrl, user);
  }
  return { phone, syncToNewDevice };
}

describe.each(UNUSUAL_TEXTS)('text with %s', (_description, text) => {
  it('reaches another device unchanged in an entry', async () => {
    const { phone, syncToNewDevice } = await createPhone();

    phone.saveEntry(text);

    expect((await syncToNewDevice()).listEntries()).toMatchObject([{ text }]);
  });

  it('reaches another device unchanged in a note that is queued behind such an entry', async () => {
    const { phone, syncToNewDevice } = await createPhone();
    phone.saveEntry(text);

    phone.saveNote('PSA 23:1', text);

    expect(listSavedVerses((await syncToNewDevice()).account)).toMatchObject([{ note: text }]);
  });
});

it.each([
  ['emoji', '🙏'],
  ['NUL', '\u0000'],
])('uploads an import of %s characters that exceeds one request body', async (_name, character) => {
  const { phone, syncToNewDevice } = await createPhone();
  const texts = Array(60).fill(character.repeat(MAX_ENTRY_TEXT_LENGTH));

  for (const text of texts) phone.account.storage.entries.queueImportedEntry(buildEntry({ text }));

  expect((await syncToNewDevice()).listEntries().map(({ text }) => text)).toEqual(texts);
});

it("keeps an imported note above the limit queued with the server's reason", async () => {
  const { phone } = await createPhone();
  queueSavedVerse(phone.account, buildSavedVerse({ note: 'a'.repeat(1001) }));

  await phone.runSync();

  const [queuedRecord] = phone.account.storage.savedVerseQueue.listRecords();
  expect(getRejectionReason(phone.account, queuedRecord)).toContain('at most 1000 characters');
});
