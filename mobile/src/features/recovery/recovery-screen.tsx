import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollScreen>
      <EmptyState sceneKey="mountainVillage" title={title} message={message}>
        <Button isCompact icon={RefreshCw} label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
