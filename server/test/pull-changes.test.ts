import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { resetSyncEpoch } from '../src/repositories/sync-state';
import { buildEntryTombstone, buildSavedVerse } from './support/build-records';
import { createPopulatedUser } from './support/populate-account';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
const { createTestUser, database } = server;

const buildEntries = (entryCount) => Array.from({ length: entryCount }, () => buildEntry());
const collectEntryIds = (pages) =>
  new Set(pages.flatMap((page) => page.entries.map(({ id }) => id)));

async function pullAllPages(user, limit = undefined) {
  const pages = [await user.pullChanges(0, limit)];
  while (pages.at(-1).remainingCount > 0)
    pages.push(await user.pullChanges(pages.at(-1).cursor, limit));
  return pages;
}

describe('sync.pullChanges', () => {
  it('returns the rows of every synced table', async () => {
    const user = await createPopulatedUser(server);

    expect(await user.pullChanges()).toMatchObject({
      user: { id: user.id },
      entries: [user.entry],
      savedVerses: [user.savedVerse],
      dailyVerses: [{ localDate: user.entry.localDate, state: 'ready' }],
      generatedTexts: [user.textKey],
      remainingCount: 0,
    });
  });

  it('applies limit over all tables together', async () => {
    const pages = await pullAllPages(await createPopulatedUser(server), 1);

    const rowCounts = pages.map((page) => Object.values(page).filter(Array.isArray).flat().length);
    expect(rowCounts).toEqual([1, 1, 1, 1]);
  });

  it('counts the rows after each page', async () => {
    const pages = await pullAllPages(await createPopulatedUser(server), 3);

    expect(pages.map((page) => page.remainingCount)).toEqual([1, 0]);
  });

  it('keeps the cursor when nothing changed', async () => {
    const user = await createPopulatedUser(server);
    const { cursor } = await user.pullChanges();

    expect(await user.pullChanges(cursor)).toMatchObject({ entries: [], cursor });
  });

  it('returns a deletion after the cursor as a tombstone', async () => {
    const { api, syncEpoch, entry, pullChanges } = await createPopulatedUser(server);
    const { cursor } = await pullChanges();
    const tombstone = buildEntryTombstone(entry);
    await api.entries.remove.mutate({ syncEpoch, tombstone });

    expect(await pullChanges(cursor)).toMatchObject({ entries: [tombstone], savedVerses: [] });
  });

  it('skips no row that commits during a pull', async () => {
    const { api, syncEpoch, pullChanges } = await createTestUser();
    const pages = [await pullChanges()];
    const pullNextPage = async () => pages.push(await pullChanges(pages.at(-1).cursor));

    for (let roundIndex = 0; roundIndex < 20; roundIndex += 1) {
      const writes = buildEntries(3).map((entry) =>
        api.entries.create.mutate({ syncEpoch, entry }),
      );
      await Promise.all([...writes, pullNextPage().then(pullNextPage)]);
    }
    await pullNextPage();

    expect(collectEntryIds(pages).size).toBe(60);
  });

  it('restores all of 10,000 entries to a new phone', { timeout: 120_000 }, async () => {
    const { id, api, syncEpoch } = await createTestUser();
    for (let batchIndex = 0; batchIndex < 50; batchIndex += 1) {
      await api.entries.createMany.mutate({ syncEpoch, records: buildEntries(200) });
    }

    const pages = await pullAllPages(await createTestUser({ id }));

    expect(collectEntryIds(pages).size).toBe(10_000);
  });

  it('keeps the date of an entry saved at 23:30 in Chicago after a move to London', async () => {
    const { api, syncEpoch, pullChanges } = await createTestUser();
    const entry = buildEntry({
      localDate: '2027-01-08',
      localTime: '23:30',
      createdAt: '2027-01-09T05:30:00.000Z',
    });
    await api.entries.create.mutate({ syncEpoch, entry });

    await api.users.updateSettings.mutate({ timezone: 'Europe/London' });

    expect((await pullChanges()).entries).toEqual([entry]);
  });
});

describe('after resetSyncEpoch', () => {
  const entry = buildEntry();

  it.each([
    ['sync.pullChanges', (api, syncEpoch) => api.sync.pullChanges.query({ syncEpoch, cursor: 0 })],
    ['entries.create', (api, syncEpoch) => api.entries.create.mutate({ syncEpoch, entry })],
    ['entries.update', (api, syncEpoch) => api.entries.update.mutate({ syncEpoch, entry })],
    [
      'entries.createMany',
      (api, syncEpoch) => api.entries.createMany.mutate({ syncEpoch, records: [entry] }),
    ],
    [
      'entries.remove',
      (api, syncEpoch) =>
        api.entries.remove.mutate({ syncEpoch, tombstone: buildEntryTombstone(entry) }),
    ],
    [
      'saved.toggle',
      (api, syncEpoch) => api.saved.toggle.mutate({ syncEpoch, record: buildSavedVerse() }),
    ],
  ])('%s refuses the previous epoch', async (_path, call) => {
    const { api, syncEpoch } = await createTestUser();
    await resetSyncEpoch(database.connection);

    await expect(call(api, syncEpoch)).rejects.toMatchObject({
      data: { code: 'PRECONDITION_FAILED', reason: 'SYNC_EPOCH_MISMATCH' },
    });
  });

  it('sync.getEpoch returns the new epoch', async () => {
    const { api } = await createTestUser();

    const syncEpoch = await resetSyncEpoch(database.connection);

    expect(await api.sync.getEpoch.query()).toEqual({ syncEpoch });
  });
});
