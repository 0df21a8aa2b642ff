import type { KeyValueStore } from '../ports/key-value-store';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

/** Stamps a new store. Throws, and writes nothing, when a later app version wrote the store. */
export function ensureFormatVersion(store: KeyValueStore): void {
  const storedVersion = Number(store.getString(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
  if (storedVersion !== FORMAT_VERSION) store.setString(FORMAT_VERSION_KEY, `${FORMAT_VERSION}`);
}
