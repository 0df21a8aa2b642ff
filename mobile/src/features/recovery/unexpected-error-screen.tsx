import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';

const TITLE = 'Something went wrong';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScrollScreen>
      <EmptyState
        sceneKey="lighthouseCoast"
        title={TITLE}
        message="Your journal is safe, and so is anything you were writing. If this keeps happening, look for an update to the app."
      >
        <Button isCompact icon={RefreshCw} label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollScreen>
  );
}
