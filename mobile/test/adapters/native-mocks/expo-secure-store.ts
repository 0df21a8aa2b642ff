export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = { items: new Map(), isLocked: false };

beforeEach(() => {
  keychain.items.clear();
  keychain.isLocked = false;
});

function assertAccessible(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(name) {
  assertAccessible(name);
  return keychain.items.get(name)?.value ?? null;
}

export async function setItemAsync(name, value, options) {
  assertAccessible(name);
  keychain.items.set(name, { value, ...options });
}

/** As on iOS, a failed deletion resolves. */
export async function deleteItemAsync(name) {
  if (!keychain.isLocked) keychain.items.delete(name);
}
