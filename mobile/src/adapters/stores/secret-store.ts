import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../../ports/key-value-store';
import type { SecretStore } from '../../ports/secret-store';

const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function getMarkerKey(name: string): string {
  return `secret/${name}`;
}

/**
 * An iOS keychain item can survive both an uninstall and a deletion that reports success, so an
 * item counts only while installationStore, which an uninstall erases, holds a marker for it.
 */
export function createSecretStore(installationStore: KeyValueStore): SecretStore {
  return {
    async getSecret(name) {
      // Reading the keychain first makes a locked device reject instead of resolving null.
      const value = await SecureStore.getItemAsync(name, KEYCHAIN_OPTIONS);
      return installationStore.getString(getMarkerKey(name)) === undefined ? null : value;
    },
    async setSecret(name, value) {
      await SecureStore.setItemAsync(name, value, KEYCHAIN_OPTIONS);
      installationStore.setString(getMarkerKey(name), 'true');
    },
    async deleteSecret(name) {
      installationStore.removeKey(getMarkerKey(name));
      await SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS);
    },
  };
}
