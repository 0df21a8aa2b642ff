/** The keychain. Items of a previous installation are never returned. */
export interface SecretStore {
  /** Resolves null only when the item is absent. Rejects when the keychain is locked. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
