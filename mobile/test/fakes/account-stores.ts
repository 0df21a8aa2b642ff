export class WriteLimitError extends Error {}

export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;

  function consumeWrite() {
    if (remainingWriteCount === 0)
      throw new WriteLimitError('the write limit of the fake store is reached');
    remainingWriteCount -= 1;
  }

  return {
    getString: (key: string) => values.get(key),
    getAllKeys: () => [...values.keys()],
    setString(key: string, value: string) {
      consumeWrite();
      values.set(key, value);
    },
    removeKey(key: string) {
      consumeWrite();
      values.delete(key);
    },
    /** Simulates a crash or a full disk: each write after the next writeCount writes throws. */
    setWriteLimit(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}

export function createFakeAccountStores() {
  const storesByUserId = new Map<string, ReturnType<typeof createFakeKeyValueStore>>();
  let isKeychainLocked = false;

  function getStore(userId: string) {
    const store = storesByUserId.get(userId) ?? createFakeKeyValueStore();
    storesByUserId.set(userId, store);
    return store;
  }

  return {
    async openStore(userId: string) {
      if (isKeychainLocked) throw new Error('the encryption key is unreadable');
      return getStore(userId);
    },
    async deleteStore(userId: string) {
      storesByUserId.delete(userId);
    },
    getStore,
    hasStore: (userId: string) => storesByUserId.has(userId),
    setLocked(isLocked: boolean) {
      isKeychainLocked = isLocked;
    },
  };
}
