import type { User } from '@faith-journal/domain/users/user';
import type { AppDependencies } from '../ports/app-dependencies';
import type { ConfirmationRequest } from '../ports/dialogs';
import type { KeyValueStore } from '../ports/key-value-store';
import { isStoreOrphaned, transferStore } from '../storage/store-owner';

const ERASE_CONFIRMATION: ConfirmationRequest = {
  title: 'An earlier journal is still on this phone',
  message:
    'The account it belonged to no longer exists. You can erase it for good, or keep it in your new account.',
  confirmLabel: 'Erase it',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/**
 * A store is orphaned by an account deletion that this phone missed, or by the restore of a backup
 * that predates the account. In the second case it is the only copy, so the user decides.
 */
export async function openUserStore(
  { accountStores, dialogs }: Pick<AppDependencies, 'accountStores' | 'dialogs'>,
  user: User,
): Promise<KeyValueStore> {
  const store = await accountStores.openStore(user.id);
  if (!isStoreOrphaned(store, user)) return store;

  if (await dialogs.requestConfirmation(ERASE_CONFIRMATION)) {
    await accountStores.deleteStore(user.id);
    return accountStores.openStore(user.id);
  }
  transferStore(store, user);
  return store;
}
