import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { useSession } from '../../state/session-context';
import { LinkRow } from '../../ui/link-row';
import { buildSignOutConfirmation } from './sign-out-confirmation';

export function SignOutRow(): ReactElement {
  const account = useAccount();
  const session = useSession();
  const { dialogs } = useDependencies();

  async function confirmSignOut(): Promise<void> {
    const request = buildSignOutConfirmation(account);
    if (await dialogs.requestConfirmation(request)) await session.signOut();
  }

  return <LinkRow icon={LogOut} label="Sign out" onPress={() => void confirmSignOut()} />;
}
