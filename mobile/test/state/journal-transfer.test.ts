import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { deleteEntry } from '../../src/state/entry-actions';
import { importJournal, readJournal } from '../../src/state/journal-transfer';
import { getSyncStatus } from '../../src/state/sync-status';
import { createSyncedDevice, listSortedTexts } from './test-device';

let device;

beforeEach(async () => {
  device = await createSyncedDevice();
});

function importTexts(texts: string[], onProgress?) {
  const entries = texts.map((text) => ({ ...buildEntry({ text }), partIndex: 0 }));
  return importJournal(device.account, { entries, savedVerses: [] }, new Map(), onProgress);
}

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await importTexts(Array(250).fill('Imported'), onProgress);

  expect(onProgress.mock.calls.map(([processedCount]) => processedCount)).toEqual([100, 200, 250]);
});

it('uploads an import last, with a pull between batches', async () => {
  device.network.setOffline(true);
  await importTexts(Array(250).fill('Imported'));
  device.saveEntry();
  device.restartApp();
  const requestCount = device.server.requests.length;

  device.network.setOffline(false);
  await device.runSync();

  expect(device.server.requests.slice(requestCount).map((request) => request.path)).toEqual([
    'entries.create',
    'sync.pullChanges',
    'entries.createMany',
    'sync.pullChanges',
    'entries.createMany',
    'sync.pullChanges',
  ]);
});

it('sends long entries once each, in batches under the body limit', async () => {
  await importTexts(Array(120).fill('祈'.repeat(5000)));

  await device.runSync();

  const sentRecords = device.server
    .listInputs('entries.createMany')
    .flatMap((input) => input.records);
  expect(sentRecords).toHaveLength(120);
  expect(device.server.listEntries()).toHaveLength(120);
});

it('isolates a rejected entry from the rest of its batch', async () => {
  device.server.rejectEntryText('C');
  await importTexts(['A', 'B', 'C', 'D']);

  await device.runSync();

  expect(listSortedTexts(device.server.listEntries())).toEqual(['A', 'B', 'D']);
  expect(getSyncStatus(device.account)).toMatchObject({ queuedCount: 0, rejectedCount: 1 });
});

it('skips only the invalid entry', async () => {
  const invalidRecords = await importTexts(['A', 'a'.repeat(5001), 'B']);

  expect(invalidRecords).toMatchObject({ entries: [{ text: 'a'.repeat(5001) }], savedVerses: [] });
  expect(listSortedTexts(device.listEntries())).toEqual(['A', 'B']);
});

it('never uploads the text of an imported entry that was deleted offline', async () => {
  device.network.setOffline(true);
  await importTexts(['Private']);
  deleteEntry(device.account, device.listEntries()[0]);

  device.network.setOffline(false);
  await device.runSync();

  expect(JSON.stringify(device.server.requests)).not.toContain('Private');
});

it('uploads imported verses with their notes', async () => {
  const verse = {
    ref: parseRefKey('JHN 3:16'),
    note: 'My note',
    savedAt: '2026-01-01T00:00:00.000Z',
  };
  const plan = { entries: [], savedVerses: [{ ...verse, previousWriteIds: [] }] };

  await importJournal(device.account, plan, new Map());
  await device.runSync();

  expect(device.server.listSavedVerses()).toMatchObject([verse]);
});

it('includes unsynced entries in the journal for export', async () => {
  device.network.setOffline(true);
  await importTexts(['Imported']);
  device.saveEntry({ text: 'Queued' });

  const { entries } = await readJournal(device.account);

  expect(listSortedTexts(entries)).toEqual(['Imported', 'Queued']);
});
