import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { listRecentEntries } from '../../src/state/entry-queries';
import { openAccountStorage } from '../../src/storage/account-storage';
import { NewerFormatError } from '../../src/storage/format-version';
import { createFakeKeyValueStore } from '../fakes/account-stores';

function createStorage(confirmedEntries = []) {
  const store = createFakeKeyValueStore();
  const reopenStorage = () => openAccountStorage(store, jest.fn());
  const storage = reopenStorage();
  for (const entry of confirmedEntries) storage.entries.storeConfirmedRecord(entry);
  return { store, storage, reopenStorage };
}

const listEntries = (storage) => listRecentEntries(storage.entries.getIndex(), Infinity);

describe('formatVersion', () => {
  it('is 1 in a new store', () => {
    expect(createStorage().store.getString('formatVersion')).toBe('1');
  });

  it('refuses a newer store before any write', () => {
    const { store, reopenStorage } = createStorage();
    store.setString('formatVersion', '2');
    store.setWriteLimit(0);

    expect(reopenStorage).toThrow(NewerFormatError);
  });
});

describe.each([
  ['in the same run', ({ storage }) => storage],
  ['after a restart', ({ reopenStorage }) => reopenStorage()],
])('the entry index %s', (_, getStorage) => {
  it('orders entries by date, then by creation time', () => {
    const backdated = buildEntry({
      localDate: '2027-01-01',
      createdAt: '2027-01-09T23:00:00.000Z',
    });
    const morning = buildEntry({ createdAt: '2027-01-09T14:00:00.000Z' });
    const evening = buildEntry({ createdAt: '2027-01-09T22:00:00.000Z' });

    const fixture = createStorage([morning, backdated, evening]);

    expect(listEntries(getStorage(fixture))).toEqual([evening, morning, backdated]);
  });

  it('shows a queued date change instead of the confirmed version', () => {
    const entry = buildEntry();
    const fixture = createStorage([entry]);
    const editedEntry = { ...entry, localDate: '2027-01-02' };

    fixture.storage.entries.queue.setRecord(entry.id, editedEntry);

    expect(listEntries(getStorage(fixture))).toEqual([editedEntry]);
  });

  it('drops a date whose only entry has a queued deletion', () => {
    const { id, writeIds, ...fields } = buildEntry();
    const fixture = createStorage([
      { id, writeIds, ...fields },
      buildEntry({ localDate: '2027-01-02' }),
    ]);
    fixture.storage.entries.getIndex();

    fixture.storage.entries.queue.setRecord(id, { id, writeIds, isDeleted: true });

    expect([...getStorage(fixture).entries.getIndex().entryDates]).toEqual(['2027-01-02']);
  });

  it.each([3, 1200])('merges %i imported entries into the order', (entryCount) => {
    const fixture = createStorage([buildEntry(), buildEntry()]);
    const confirmedEntries = listEntries(fixture.storage);
    const importedEntries = Array.from({ length: entryCount }, () => buildEntry());

    importedEntries.forEach(fixture.storage.entries.queueImportedEntry);

    const expectedIds = [...confirmedEntries, ...importedEntries]
      .map(({ id }) => id)
      .sort()
      .reverse();
    expect(listEntries(getStorage(fixture)).map(({ id }) => id)).toEqual(expectedIds);
  });
});

it('reads only the requested entries at start-up', () => {
  const { store, reopenStorage } = createStorage(Array.from({ length: 50 }, () => buildEntry()));
  const getString = jest.spyOn(store, 'getString');

  listRecentEntries(reopenStorage().entries.getIndex(), 3);

  expect(getString.mock.calls.filter(([key]) => key.startsWith('entry/'))).toHaveLength(3);
});

it('keeps one key for a confirmed entry whose date changed', () => {
  const entry = buildEntry();

  const { store } = createStorage([entry, { ...entry, localDate: '2027-01-02' }]);

  expect(store.getAllKeys()).toEqual([
    'formatVersion',
    `entry/2027-01-02/${entry.createdAt}/${entry.id}`,
  ]);
});

it('refuses to write a record that it could not read back', () => {
  const { storage } = createStorage();
  const entry = buildEntry({ mood: 11 });

  expect(() => storage.entries.queue.setRecord(entry.id, entry)).toThrow('received 11');
});

it.each(['{"text":"Truncated', '{"text":"Lacks fields"}'])(
  'keeps the unreadable queued value %s through a later write of the entry',
  (rawValue) => {
    const entry = buildEntry();
    const { store, reopenStorage } = createStorage([entry]);
    const storeKey = `queue/entry/${entry.id}`;
    store.setString(storeKey, rawValue);

    reopenStorage().entries.queue.setRecord(entry.id, entry);

    expect(reopenStorage().unreadableValues.listRecords()).toEqual([{ storeKey, rawValue }]);
  },
);
