import { openInstallationStore } from '../../src/adapters/stores/mmkv-store';
import { createSecretStore } from '../../src/adapters/stores/secret-store';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from './native-mocks/expo-secure-store';
import { mmkvFiles } from './native-mocks/react-native-mmkv';

jest.mock('expo-secure-store', () => jest.requireActual('./native-mocks/expo-secure-store'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));

const openSecretStore = () => createSecretStore(openInstallationStore());

beforeEach(() => openSecretStore().setSecret('session', 'token'));

it('returns a secret of an earlier launch', async () => {
  expect(await openSecretStore().getSecret('session')).toBe('token');
});

it('returns null for an absent secret', async () => {
  expect(await openSecretStore().getSecret('other')).toBeNull();
});

it('keeps a secret on this device only', () => {
  expect(keychain.items.get('session').keychainAccessible).toBe(
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});

it('rejects while the keychain is locked', async () => {
  keychain.isLocked = true;

  await expect(openSecretStore().getSecret('session')).rejects.toThrow('not allowed');
});

it('returns null for a secret that survived an uninstall', async () => {
  mmkvFiles.clear();

  expect(await openSecretStore().getSecret('session')).toBeNull();
});

it('removes a deleted secret from the keychain', async () => {
  await openSecretStore().deleteSecret('session');

  expect(keychain.items.size).toBe(0);
});

it('returns null for a secret whose deletion failed silently', async () => {
  keychain.isLocked = true;
  await openSecretStore().deleteSecret('session');
  keychain.isLocked = false;

  expect(await openSecretStore().getSecret('session')).toBeNull();
});
