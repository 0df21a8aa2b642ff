import { UserSchema, type User } from '@faith-journal/domain/users/user';
import type { KeyValueStore } from '../ports/key-value-store';
import { openAccountStorage, USER_KEY } from './account-storage';
import { parseJson } from './parse-json';

/** No server has this epoch, so the next sync resends every record and pulls from cursor 0. */
const NIL_SYNC_EPOCH = '00000000-0000-0000-0000-000000000000';

/** An account that is created again has the same ID, and so the same store, but a new createdAt. */
export function isStoreOrphaned(store: KeyValueStore, user: User): boolean {
  const storedUser = parseJson(UserSchema, store.getString(USER_KEY) ?? '');
  return storedUser !== undefined && storedUser.createdAt !== user.createdAt;
}

/** Makes user the owner of an orphaned store. It is written last, so a crash leaves it orphaned. */
export function transferStore(store: KeyValueStore, user: User): void {
  const storage = openAccountStorage(store, () => undefined);
  storage.syncCursor.setValue({
    syncEpoch: NIL_SYNC_EPOCH,
    cursor: 0,
    isFirstDownloadComplete: false,
  });
  storage.user.setValue(user);
}
