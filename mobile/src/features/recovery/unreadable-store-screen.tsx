import type { ReactElement } from 'react';
import { useSession } from '../../state/session-context';
import { RecoveryScreen } from './recovery-screen';

const OUTDATED_APP_TEXT = {
  title: 'This app needs an update',
  message:
    'Your journal was saved by a newer version of the app. Nothing has been changed. Install the update to open it.',
};
const UNREADABLE_STORE_TEXT = {
  title: 'Your journal didn’t open',
  message:
    'Nothing has been changed or erased. Make sure your phone is unlocked and has some free space, then try again.',
};

export function UnreadableStoreScreen({
  requiresAppUpdate,
}: {
  requiresAppUpdate: boolean;
}): ReactElement {
  const { restoreSession } = useSession();
  const text = requiresAppUpdate ? OUTDATED_APP_TEXT : UNREADABLE_STORE_TEXT;
  return <RecoveryScreen {...text} onRetry={() => void restoreSession()} />;
}
