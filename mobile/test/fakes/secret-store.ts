export function createFakeSecretStore() {
  const secrets = new Map<string, string>();
  let isKeychainLocked = false;
  return {
    async getSecret(name: string) {
      if (isKeychainLocked) throw new Error('the keychain is locked');
      return secrets.get(name) ?? null;
    },
    async setSecret(name: string, value: string) {
      secrets.set(name, value);
    },
    async deleteSecret(name: string) {
      secrets.delete(name);
    },
    setLocked(isLocked: boolean) {
      isKeychainLocked = isLocked;
    },
  };
}
