import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deleteMMKV } from 'react-native-mmkv';
import type { AccountStores, KeyValueStore } from '../../ports/key-value-store';
import type { SecretStore } from '../../ports/secret-store';
import { createRandomBase64 } from '../random-base64';
import { openMmkvStore, type MmkvStore } from './mmkv-store';

// 24 bytes encode to 32 characters. MMKV silently truncates a longer AES-256 key.
const KEY_BYTE_COUNT = 24;
const OBSOLETE_STORE_PREFIX = 'obsoleteStore/';

function getSecretName(userId: string): string {
  return `storeKey.${userId}`;
}

function getStoreIdKey(userId: string): string {
  return `storeId/${userId}`;
}

/**
 * MMKV opens a file with a wrong key as empty and then overwrites it. Naming the file after the
 * fingerprint of encryptionKey makes that impossible.
 */
async function deriveStoreId(encryptionKey: string): Promise<string> {
  return `account-${await digestStringAsync(CryptoDigestAlgorithm.SHA256, encryptionKey)}`;
}

/**
 * Must run before any account store is opened: deleteMMKV frees an open native instance that the
 * library's AppState listener still uses, which crashes the app at its next foreground.
 */
function deleteObsoleteStores(installationStore: KeyValueStore): void {
  for (const key of installationStore.getAllKeys()) {
    if (key.startsWith(OBSOLETE_STORE_PREFIX)) {
      deleteMMKV(key.slice(OBSOLETE_STORE_PREFIX.length));
      installationStore.removeKey(key);
    }
  }
}

/** Call once per launch. */
export function createAccountStores(
  installationStore: KeyValueStore,
  secretStore: SecretStore,
): AccountStores {
  deleteObsoleteStores(installationStore);
  const openStores = new Map<string, MmkvStore>();
  const pendingStores = new Map<string, Promise<KeyValueStore>>();

  async function ensureEncryptionKey(userId: string): Promise<string> {
    const storedKey = await secretStore.getSecret(getSecretName(userId));
    if (storedKey !== null) return storedKey;
    const newKey = await createRandomBase64(KEY_BYTE_COUNT);
    await secretStore.setSecret(getSecretName(userId), newKey);
    return newKey;
  }

  function markStoreObsolete(userId: string): void {
    const storeId = installationStore.getString(getStoreIdKey(userId));
    if (storeId === undefined) return;
    installationStore.setString(OBSOLETE_STORE_PREFIX + storeId, 'true');
    installationStore.removeKey(getStoreIdKey(userId));
  }

  async function loadStore(userId: string): Promise<KeyValueStore> {
    const encryptionKey = await ensureEncryptionKey(userId);
    const storeId = await deriveStoreId(encryptionKey);
    if (installationStore.getString(getStoreIdKey(userId)) !== storeId) {
      // A backup restores the file without its key. The new, empty store is filled by sync.
      markStoreObsolete(userId);
      installationStore.setString(getStoreIdKey(userId), storeId);
    }
    const store = openMmkvStore({ id: storeId, encryptionKey, encryptionType: 'AES-256' });
    openStores.set(userId, store);
    return store;
  }

  return {
    openStore(userId) {
      // Concurrent first calls would each generate a key, and only the last key would be kept.
      const pendingStore =
        pendingStores.get(userId) ?? loadStore(userId).finally(() => pendingStores.delete(userId));
      pendingStores.set(userId, pendingStore);
      return pendingStore;
    },
    async deleteStore(userId) {
      openStores.get(userId)?.removeAllKeys();
      openStores.delete(userId);
      markStoreObsolete(userId);
      await secretStore.deleteSecret(getSecretName(userId));
    },
  };
}
