import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/status-message';
import { Button } from '../../ui/button';
import type { ExportFormat } from './use-export';

interface ExportFailureProps {
  format: ExportFormat;
  onRetry: (format: ExportFormat) => void;
}

export function ExportFailure({ format, onRetry }: ExportFailureProps): ReactElement {
  return (
    <StatusMessage
      icon={FileX}
      title="The export didn’t finish"
      message="Your journal is unchanged. Check that this phone has some free space, then try again."
    >
      <Button isCompact label="Try again" onPress={() => onRetry(format)} />
      {format === 'PDF' && (
        <Button
          isCompact
          variant="plain"
          label="Export as JSON instead"
          onPress={() => onRetry('JSON')}
        />
      )}
    </StatusMessage>
  );
}
