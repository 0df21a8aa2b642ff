import { createAccountStores } from '../../src/adapters/stores/account-stores';
import { openInstallationStore } from '../../src/adapters/stores/mmkv-store';
import { createSecretStore } from '../../src/adapters/stores/secret-store';
import { keychain } from './native-mocks/expo-secure-store';
import { closeAllInstances, mmkvFiles } from './native-mocks/react-native-mmkv';

jest.mock('expo-crypto', () => jest.requireActual('./native-mocks/expo-crypto'));
jest.mock('expo-secure-store', () => jest.requireActual('./native-mocks/expo-secure-store'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));

const USER_ID = '001234.0123456789abcdef.0001';

function launchApp() {
  closeAllInstances();
  const installationStore = openInstallationStore();
  return createAccountStores(installationStore, createSecretStore(installationStore));
}

async function writeDraft(accountStores = launchApp()) {
  const store = await accountStores.openStore(USER_ID);
  store.setString('draft', 'A hard day');
  return store;
}

async function readDraftAfterLaunch(userId = USER_ID) {
  const store = await launchApp().openStore(userId);
  return store.getString('draft');
}

const listAccountFiles = () => [...mmkvFiles.values()].filter(({ id }) => id !== 'installation');

it('keeps a value across launches', async () => {
  await writeDraft();

  expect(await readDraftAfterLaunch()).toBe('A hard day');
});

it('does not list a removed key', async () => {
  const store = await writeDraft();
  store.setString('cursor', '7');

  store.removeKey('draft');

  expect(store.getAllKeys()).toEqual(['cursor']);
});

it('encrypts with an AES-256 key of 32 characters', async () => {
  await writeDraft();

  expect(listAccountFiles()).toMatchObject([
    { encryptionType: 'AES-256', encryptionKey: expect.stringMatching(/^.{32}$/) },
  ]);
});

it('recovers a corrupt file instead of discarding it', async () => {
  await writeDraft();

  expect(listAccountFiles()).toMatchObject([{ recoveryStrategy: 'recover-on-error' }]);
});

it('hides a value from another account', async () => {
  await writeDraft();

  expect(await readDraftAfterLaunch('other-user')).toBeUndefined();
});

it('keeps a value when the first two opens are concurrent', async () => {
  const accountStores = launchApp();

  await Promise.all([writeDraft(accountStores), accountStores.openStore(USER_ID)]);

  expect(await readDraftAfterLaunch()).toBe('A hard day');
});

describe('with a locked keychain', () => {
  beforeEach(async () => {
    await writeDraft();
    keychain.isLocked = true;
  });

  it('rejects openStore', async () => {
    await expect(launchApp().openStore(USER_ID)).rejects.toThrow('not allowed');
  });

  it('returns the value on a retry after unlocking', async () => {
    const accountStores = launchApp();
    await Promise.allSettled([accountStores.openStore(USER_ID)]);
    keychain.isLocked = false;

    const store = await accountStores.openStore(USER_ID);

    expect(store.getString('draft')).toBe('A hard day');
  });
});

describe.each([
  ['a missing key', () => keychain.items.clear()],
  [
    'a backup that was encrypted with another key',
    () => keychain.items.forEach((item) => (item.value = 'k'.repeat(32))),
  ],
])('with %s', (_title, changeKeychain) => {
  beforeEach(async () => {
    await writeDraft();
    changeKeychain();
  });

  it('opens an empty store', async () => {
    expect(await readDraftAfterLaunch()).toBeUndefined();
  });

  it('keeps a new value across launches', async () => {
    await writeDraft();

    expect(await readDraftAfterLaunch()).toBe('A hard day');
  });

  it('deletes the unreadable file at the following launch', async () => {
    const [unreadableFile] = listAccountFiles();
    await launchApp().openStore(USER_ID);

    launchApp();

    expect(mmkvFiles.has(unreadableFile.id)).toBe(false);
  });
});

describe('deleteStore', () => {
  let accountStores;

  beforeEach(async () => {
    accountStores = launchApp();
    await writeDraft(accountStores);
    await accountStores.deleteStore(USER_ID);
  });

  it('erases the values immediately', () => {
    expect(listAccountFiles()[0].values.size).toBe(0);
  });

  it('deletes the encryption key', () => {
    expect(keychain.items.size).toBe(0);
  });

  it('deletes the file at the next launch', () => {
    launchApp();

    expect(listAccountFiles()).toEqual([]);
  });

  it('keeps a value that the account writes after signing in again', async () => {
    await writeDraft(accountStores);

    expect(await readDraftAfterLaunch()).toBe('A hard day');
  });
});
