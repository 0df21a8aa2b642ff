import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { createSyncedDevice } from '../state/test-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['foreground', (device) => device.enterForeground()],
  ['reconnect', (device) => device.network.setOffline(false)],
  ['a local write', (device) => device.saveEntry()],
])('syncs on %s', async (_, triggerSync) => {
  const device = await createSyncedDevice();
  const entry = buildEntry();
  device.server.seedEntries([entry]);

  triggerSync(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getEntry(entry.id)).toEqual(entry);
});

it('doubles the retry delay after each failure', async () => {
  const device = await createSyncedDevice();
  device.network.setOffline(true);
  await device.runSync();
  const fetch = jest.spyOn(device.network, 'fetch');

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(fetch).toHaveBeenCalledTimes(3);
});

describe('with an unanswered upload', () => {
  async function holdUpload() {
    const device = await createSyncedDevice();
    device.saveEntry();
    return { device, releaseResponse: await device.network.holdNextResponse('entries.create') };
  }

  it('starts no second sync', async () => {
    const { device } = await holdUpload();

    void device.runSync();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.server.listInputs('entries.create')).toHaveLength(1);
  });

  it('retries after the request timeout', async () => {
    const { device } = await holdUpload();

    await jest.advanceTimersByTimeAsync(31_000);

    expect(device.listStoreKeys('queue/')).toEqual([]);
  });

  it('leaves no timer after the account closes', async () => {
    const { device } = await holdUpload();
    device.account.syncEngine.startPolling();

    device.account.closeAccount();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('stores no response after the account closes', async () => {
    const { device, releaseResponse } = await holdUpload();

    releaseResponse();
    device.account.closeAccount();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.listStoreKeys('entry/')).toEqual([]);
  });
});

describe('polling', () => {
  async function startPolling() {
    const device = await createSyncedDevice();
    const stopPolling = device.account.syncEngine.startPolling();
    await jest.advanceTimersByTimeAsync(0);
    return { device, stopPolling };
  }

  it('delivers a result within 250 ms', async () => {
    const { device } = await startPolling();
    device.server.seedEntries([buildEntry()]);

    await jest.advanceTimersByTimeAsync(250);

    expect(device.listEntries()).toHaveLength(1);
  });

  it('uses under half of the rate limit', async () => {
    const { device } = await startPolling();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.server.requests.length).toBeLessThan(300);
  });

  it('ends when its caller unsubscribes', async () => {
    const { device, stopPolling } = await startPolling();
    const requestCount = device.server.requests.length;

    stopPolling();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.server.requests).toHaveLength(requestCount);
  });
});
