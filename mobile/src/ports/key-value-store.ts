/** Synchronous, with no transactions: each write is durable on its own when the call returns. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}

/** Manages one encrypted store per account. */
export interface AccountStores {
  /** Rejects, and changes nothing, when the encryption key cannot be read (locked keychain). */
  openStore(userId: string): Promise<KeyValueStore>;
  deleteStore(userId: string): Promise<void>;
}
