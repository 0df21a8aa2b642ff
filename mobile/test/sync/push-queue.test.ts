import { reportPushDevice } from '../../src/state/device-preferences';
import { answerAiConsent } from '../../src/state/entry-actions';
import { getSettings, updateSettings } from '../../src/state/settings';
import { getEntryStatus, getSyncStatus } from '../../src/state/sync-status';
import { REJECTION_MESSAGE } from '../fakes/server-procedures';
import { createDeviceWithEntry, createSyncedDevice, listSortedTexts } from '../state/test-device';

it('empties the queue once the server confirms it', async () => {
  const { device } = await createDeviceWithEntry();

  expect(device.listStoreKeys('queue/')).toEqual([]);
});

it('uploads an offline entry after a restart', async () => {
  const device = await createSyncedDevice();
  device.network.setOffline(true);
  const entry = device.saveEntry({ text: 'Offline' });
  await device.runSync();

  device.restartApp();
  device.network.setOffline(false);
  await device.runSync();

  expect(device.server.listEntries()).toEqual([entry]);
});

it('reports the queued count while offline', async () => {
  const device = await createSyncedDevice();
  device.network.setOffline(true);

  device.saveEntry();
  await device.runSync();

  expect(getSyncStatus(device.account)).toMatchObject({ failure: 'offline', queuedCount: 1 });
});

it('makes one entry from a repeated request', async () => {
  const device = await createSyncedDevice();
  device.network.dropNextResponse('entries.create');
  const entry = device.saveEntry();
  await device.runSync();

  await device.runSync();

  expect(device.server.listInputs('entries.create')).toHaveLength(2);
  expect(device.server.listEntries()).toEqual([entry]);
});

it('uploads an edit that was made during an upload', async () => {
  const device = await createSyncedDevice();
  const entry = device.saveEntry({ text: 'First' });
  const releaseResponse = await device.network.holdNextResponse('entries.create');

  device.saveEntry({ entryId: entry.id, text: 'Second' });
  releaseResponse();
  await device.runSync();

  expect(listSortedTexts(device.server.listEntries())).toEqual(['Second']);
});

it.each([0, 1, 2, 3, 4, 5])(
  'keeps a date change after a crash at sync write %i',
  async (writeCount) => {
    const { device, entry } = await createDeviceWithEntry();
    const editedEntry = device.saveEntry({ entryId: entry.id, localDate: '2027-01-02' });
    device.keyValueStore.setWriteLimit(writeCount);
    await device.runSync();
    expect(device.account.syncState.failure).toBe('transient');

    device.restartApp();

    expect(device.listEntries()).toEqual([editedEntry]);
    await device.runSync();
    expect(device.listEntries()).toEqual(device.server.listEntries());
  },
);

describe('a rejected entry', () => {
  async function saveRejectedEntry() {
    const device = await createSyncedDevice();
    device.server.rejectEntryText('Rejected');
    const entry = device.saveEntry({ text: 'Rejected' });
    await device.runSync();
    return { device, entry };
  }

  it('stays queued with the reason', async () => {
    const { device, entry } = await saveRejectedEntry();

    expect(getEntryStatus(device.account, entry)).toMatchObject({
      isQueued: true,
      rejectionReason: REJECTION_MESSAGE,
    });
  });

  it('does not block a later entry', async () => {
    const { device } = await saveRejectedEntry();

    const laterEntry = device.saveEntry();
    await device.runSync();

    expect(device.server.listEntries()).toEqual([laterEntry]);
  });

  it('uploads after an edit', async () => {
    const { device, entry } = await saveRejectedEntry();

    const editedEntry = device.saveEntry({ entryId: entry.id, text: 'Accepted' });
    await device.runSync();

    expect(device.server.listEntries()).toEqual([editedEntry]);
  });
});

describe('settings', () => {
  it('merge field by field across devices', async () => {
    const device = await createSyncedDevice();
    device.server.updateUser({ theme: 'dark', translation: 'NIV' });

    updateSettings(device.account, { translation: 'WEB' });
    await device.runSync();

    expect(getSettings(device.account)).toMatchObject({ theme: 'dark', translation: 'WEB' });
  });

  it('upload a consent given during a sync before the entry that it covers', async () => {
    const device = await createSyncedDevice();
    const entry = device.saveEntry({ text: 'Worried' });
    const releaseResponse = await device.network.holdNextResponse('entries.create');
    const requestCount = device.server.requests.length;

    answerAiConsent(device.account, 'granted', entry.id);
    releaseResponse();
    await device.runSync();

    const paths = device.server.requests.slice(requestCount).map((request) => request.path);
    expect(paths.slice(0, 2)).toEqual(['users.updateSettings', 'entries.update']);
  });

  it('include the time zone after travel', async () => {
    const device = await createSyncedDevice();
    device.deviceLocale.updateLocaleSettings({ timeZone: 'Europe/London' });

    device.enterForeground();
    await device.runSync();

    expect(device.server.getUser().timezone).toBe('Europe/London');
  });
});

it('reports each change of the push state once, under one device ID', async () => {
  const device = await createSyncedDevice();

  for (const enabled of [true, true, false]) {
    reportPushDevice(device.account, enabled);
    await device.runSync();
  }

  const inputs = device.server.listInputs('pushDevices.update');
  const { deviceId } = inputs[0];
  expect(inputs).toEqual([
    { deviceId, enabled: true },
    { deviceId, enabled: false },
  ]);
});

it('counts an unsent setting as queued', async () => {
  const device = await createSyncedDevice();

  updateSettings(device.account, { aiConsent: 'declined' });

  expect(getSyncStatus(device.account).queuedCount).toBe(1);
});
