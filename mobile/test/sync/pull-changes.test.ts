import { addDays } from '@faith-journal/domain/calendar/local-date';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { getSyncStatus } from '../../src/state/sync-status';
import { createDeviceWithEntry, createTestDevice } from '../state/test-device';

function createNewPhone(entryCount: number) {
  const device = createTestDevice();
  const dates = Array.from({ length: entryCount }, (_, index) => addDays('2020-01-01', index));
  device.server.seedEntries(dates.map((localDate) => buildEntry({ localDate })));
  return device;
}

async function createCorruptedDevice() {
  const { device, entry } = await createDeviceWithEntry();
  device.keyValueStore.setString(device.listStoreKeys('entry/')[0], '{');
  device.restartApp();
  return { device, entry };
}

it('shows the newest entries before the first page arrives', async () => {
  const device = createNewPhone(500);

  await device.network.holdNextResponse('sync.pullChanges');

  expect(device.listEntries().slice(0, 3)).toEqual(device.server.listEntries().slice(0, 3));
});

it('reports the progress of the first download', async () => {
  const { account, runSync } = createNewPhone(1000);
  const progressValues = new Set();
  account.store.subscribe(() => progressValues.add(getSyncStatus(account).downloadProgress));

  await runSync();

  expect([...progressValues]).toEqual([0, 0.25, 0.5, 0.75, null]);
});

it('restores all of 10,000 entries', async () => {
  const device = createNewPhone(10_000);

  await device.runSync();

  expect(device.listEntries()).toHaveLength(10_000);
});

it('loses no row after a crash in the middle of a page', async () => {
  const device = createNewPhone(300);
  device.keyValueStore.setWriteLimit(150);
  await device.runSync();

  device.restartApp();
  await device.runSync();

  expect(device.listEntries()).toHaveLength(300);
});

it('pulls an unreadable confirmed entry again', async () => {
  const { device, entry } = await createCorruptedDevice();
  await device.runSync();
  expect(device.listEntries()).toEqual([]);

  await device.runSync();

  expect(device.listEntries()).toEqual([entry]);
});

it('pulls an entry again that is found unreadable during a pull', async () => {
  const { device, entry } = await createCorruptedDevice();
  device.server.seedEntries([buildEntry()]);
  const releaseResponse = await device.network.holdNextResponse('sync.pullChanges');

  device.listEntries();
  releaseResponse();
  await device.runSync();

  expect(device.getEntry(entry.id)).toEqual(entry);
});

it('notifies no subscriber after a pull without changes', async () => {
  const { device } = await createDeviceWithEntry();
  const listener = jest.fn();
  device.account.store.subscribe(listener);

  await device.runSync();

  expect(listener).not.toHaveBeenCalled();
});
