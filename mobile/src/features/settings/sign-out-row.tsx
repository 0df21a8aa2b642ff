import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import type { ConfirmationRequest } from '../../ports/dialogs';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { useSession } from '../../state/session-context';
import { hasUnsyncedData } from '../../state/sync-status';
import { useDevicePreferences } from '../../state/use-settings';
import { LinkRow } from '../../ui/link-row';

const CONFIRMATION: ConfirmationRequest = {
  title: 'Sign out?',
  message:
    'Your journal will be removed from this phone until you sign back in. It stays safe in your account.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Cancel',
  isDestructive: false,
};

const UNSYNCED_DATA_WARNING: ConfirmationRequest = {
  title: 'Some writing is only on this phone',
  message:
    'You have a draft, or changes that haven’t synced yet. Signing out erases them for good. To keep them, finish your drafts and let the app sync first.',
  confirmLabel: 'Erase and sign out',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

/** isAppLockEnabled is erased with the account's store. */
const LOCK_NOTICE = 'Signing out also turns off the journal lock.';

export function SignOutRow(): ReactElement {
  const account = useAccount();
  const session = useSession();
  const { dialogs } = useDependencies();
  const { isAppLockEnabled } = useDevicePreferences();

  async function confirmSignOut(): Promise<void> {
    const request = hasUnsyncedData(account) ? UNSYNCED_DATA_WARNING : CONFIRMATION;
    const message = isAppLockEnabled ? `${request.message} ${LOCK_NOTICE}` : request.message;
    if (await dialogs.requestConfirmation({ ...request, message })) await session.signOut();
  }

  return <LinkRow icon={LogOut} label="Sign out" onPress={() => void confirmSignOut()} />;
}
