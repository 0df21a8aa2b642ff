import { openAccount, type Account } from '../../src/state/account';
import { openDraft } from '../../src/state/drafts';
import { saveDraft } from '../../src/state/entry-actions';
import { listRecentEntries } from '../../src/state/entry-queries';
import type { Draft } from '../../src/storage/draft';
import { createFakeKeyValueStore } from '../fakes/account-stores';
import { createFakeDataPorts } from '../fakes/data-ports';
import type { FakeServer } from '../fakes/server';

const openAccounts: Account[] = [];

afterEach(() => {
  for (const account of openAccounts.splice(0)) account.closeAccount();
});

/** A signed-in device. Its first sync starts when the test next awaits. */
export function createTestDevice(sharedServer?: FakeServer) {
  const { ports, server } = createFakeDataPorts(sharedServer);
  const keyValueStore = createFakeKeyValueStore();
  const options = { keyValueStore, ...server.createSession(), onSyncFailure: jest.fn() };

  function startAccount() {
    const account = openAccount(ports, options);
    openAccounts.push(account);
    return account;
  }

  const device = {
    ...ports,
    server,
    keyValueStore,
    account: startAccount(),
    restartApp() {
      device.account.closeAccount();
      keyValueStore.setWriteLimit(Infinity);
      device.account = startAccount();
    },
    enterForeground() {
      ports.appLifecycle.setState('background');
      ports.appLifecycle.setState('active');
    },
    runSync: () => device.account.syncEngine.requestSync(),
    /** Saves a new entry, or an edit when entryId is given. */
    saveEntry({ entryId, ...fields }: Partial<Draft> = {}) {
      ports.clock.advanceTime(1);
      return saveDraft(device.account, { ...openDraft(device.account, { entryId }), ...fields });
    },
    getEntry: (id: string) => device.account.storage.entries.getEntryById(id),
    listEntries: () => listRecentEntries(device.account.storage.entries.getIndex(), Infinity),
    listStoreKeys: (prefix: string) =>
      keyValueStore.getAllKeys().filter((key) => key.startsWith(prefix)),
  };
  return device;
}

export async function createSyncedDevice(sharedServer?: FakeServer) {
  const device = createTestDevice(sharedServer);
  await device.runSync();
  return device;
}

export async function createDeviceWithEntry() {
  const device = createTestDevice();
  const entry = device.saveEntry({ text: 'Original' });
  await device.runSync();
  return { device, entry };
}

export function listSortedTexts(entries: { text: string }[]) {
  return entries.map((entry) => entry.text).sort();
}
