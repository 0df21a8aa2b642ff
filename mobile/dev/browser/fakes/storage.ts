import type { AccountStores, KeyValueStore } from '../../../src/ports/key-value-store';
import type { SecretStore } from '../../../src/ports/secret-store';

/** An unencrypted view of the localStorage keys that start with prefix. */
function createPrefixedStore(prefix: string): KeyValueStore {
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

function createAccountStore(userId: string): KeyValueStore {
  return createPrefixedStore(`account/${userId}/`);
}

export const fakeAccountStores: AccountStores = {
  openStore: (userId) => Promise.resolve(createAccountStore(userId)),
  deleteStore(userId) {
    const store = createAccountStore(userId);
    for (const key of store.getAllKeys()) store.removeKey(key);
    return Promise.resolve();
  },
};

const secrets = createPrefixedStore('secret/');

export const fakeSecretStore: SecretStore = {
  getSecret: (name) => Promise.resolve(secrets.getString(name) ?? null),
  setSecret: (name, value) => Promise.resolve(secrets.setString(name, value)),
  deleteSecret: (name) => Promise.resolve(secrets.removeKey(name)),
};
