import { createHash } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Network } from '../../mobile/src/ports/network';
import { openAccount } from '../../mobile/src/state/account';
import { openDraft } from '../../mobile/src/state/drafts';
import { saveDraft } from '../../mobile/src/state/entry-actions';
import { listRecentEntries } from '../../mobile/src/state/entry-queries';
import { saveVerse, setVerseNote } from '../../mobile/src/state/saved-verses';
import { createFakeKeyValueStore } from '../../mobile/test/fakes/account-stores';
import { createFakeAppLifecycle } from '../../mobile/test/fakes/app-lifecycle';
import { createFakeClock } from '../../mobile/test/fakes/clock';
import { createFakeDeviceLocale } from '../../mobile/test/fakes/device-locale';
import type { Session } from '../../server/src/services/sessions';

export type Device = ReturnType<typeof createDevice>;

/** IDs affect the order of keys, so a repeatable test needs the same IDs in every run. */
function createSeededIdGenerator(seed: string) {
  let idCount = 0;
  return {
    createUuid() {
      idCount += 1;
      const hash = createHash('sha256').update(`${seed} ${idCount}`).digest('hex');
      return hash.replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
    },
  };
}

/** The app's state, sync and storage code on an in-memory store. deviceName seeds its IDs. */
export function createDevice(deviceName: string, { token, user }: Session, network: Network) {
  const keyValueStore = createFakeKeyValueStore();
  const ports = {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    deviceLocale: createFakeDeviceLocale(),
    idGenerator: createSeededIdGenerator(deviceName),
    network,
  };
  const options = { keyValueStore, token, user, onSyncFailure: () => undefined };

  const device = {
    ...ports,
    keyValueStore,
    account: openAccount(ports, options),
    closeApp: () => device.account.closeAccount(),
    restartApp() {
      device.closeApp();
      keyValueStore.setWriteLimit(Infinity);
      device.account = openAccount(ports, options);
    },
    runSync: () => device.account.syncEngine.requestSync(),
    saveEntry: (text: string) => saveDraft(device.account, { ...openDraft(device.account), text }),
    saveNote: (refKey: string, note: string) =>
      setVerseNote(device.account, saveVerse(device.account, parseRefKey(refKey)), note),
    listEntries: () => listRecentEntries(device.account.storage.entries.getIndex(), Infinity),
  };
  return device;
}
