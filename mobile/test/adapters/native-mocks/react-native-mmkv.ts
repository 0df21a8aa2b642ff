export const mmkvFiles = new Map();
const openIds = new Set();

/** Simulates the end of the app's process. */
export function closeAllInstances() {
  openIds.clear();
}

beforeEach(() => {
  mmkvFiles.clear();
  closeAllInstances();
});

/** As in the native library, a wrong encryptionKey destroys the file's values without an error. */
export function createMMKV(configuration) {
  const { id, encryptionKey } = configuration;
  if (!mmkvFiles.has(id) || mmkvFiles.get(id).encryptionKey !== encryptionKey) {
    mmkvFiles.set(id, { ...configuration, values: new Map() });
  }
  openIds.add(id);
  const { values } = mmkvFiles.get(id);
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

/** Throws where the native library would crash at the next foreground. */
export function deleteMMKV(id) {
  if (openIds.has(id)) throw new Error(`deleteMMKV freed the open instance ${id}`);
  return mmkvFiles.delete(id);
}
