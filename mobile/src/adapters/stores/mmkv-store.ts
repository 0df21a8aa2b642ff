import { createMMKV, type Configuration } from 'react-native-mmkv';
import type { KeyValueStore } from '../../ports/key-value-store';

export interface MmkvStore extends KeyValueStore {
  removeAllKeys(): void;
}

export function openMmkvStore(configuration: Configuration): MmkvStore {
  // With the default recovery strategy, one corrupt byte discards every key.
  const mmkv = createMMKV({ ...configuration, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    removeAllKeys: () => mmkv.clearAll(),
  };
}

/** Opens the unencrypted store for adapter metadata. It must hold no secret and no journal data. */
export function openInstallationStore(): KeyValueStore {
  return openMmkvStore({ id: 'installation' });
}
