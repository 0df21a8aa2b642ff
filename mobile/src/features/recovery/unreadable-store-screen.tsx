import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useSession } from '../../state/session-context';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';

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
  const { title, message } = requiresAppUpdate ? OUTDATED_APP_TEXT : UNREADABLE_STORE_TEXT;
  useAnnouncement(title);
  return (
    <ScrollScreen>
      <EmptyState sceneKey="lighthouseCoast" title={title} message={message}>
        <Button
          isCompact
          icon={RefreshCw}
          label="Try again"
          onPress={() => void restoreSession()}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
