import { listRecentEntries } from '../../src/state/entry-queries';
import { openAccountStorage } from '../../src/storage/account-storage';
import { createFakeKeyValueStore } from '../fakes/account-stores';
import fixture from '../fixtures/store-v1.json';

function openFixture() {
  const store = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(fixture)) store.setString(key, JSON.stringify(value));
  return openAccountStorage(store, () => {
    throw new Error('A value of store-v1.json is unreadable');
  });
}

// Phones hold stores like this one. If a test fails, add a migration: never edit the fixture.
describe('a store at format version 1', () => {
  it('returns every record', () => {
    const { formatVersion, ...recordsByKey } = fixture;
    const { entries, ...tables } = openFixture();

    const records = [
      entries.confirmed,
      entries.queue,
      entries.importQueue,
      ...Object.values(tables),
    ].flatMap((table) => table.listRecords?.() ?? [table.getValue()]);

    expect(records).toEqual(expect.arrayContaining(Object.values(recordsByKey)));
  });

  it('shows its journal with the queued changes applied', () => {
    const entries = listRecentEntries(openFixture().entries.getIndex(), Infinity);

    expect(entries.map(({ text }) => text)).toEqual([
      'Still waiting on the results. 🙏🏽 יְהוָה רֹעִי',
      'Edited again while offline',
      'Edited on the tablet',
      'Imported',
    ]);
  });
});
