import type { ReactElement } from 'react';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import type { ExportFormat, ExportState } from './use-export';

const BUSY_LABELS: Partial<Record<ExportState['status'], string>> = {
  reading: 'Gathering entries',
  sharing: 'Preparing your file',
};

interface ExportButtonProps {
  format: ExportFormat;
  state: ExportState;
  onPress: () => void;
}

export function ExportButton({ format, state, onPress }: ExportButtonProps): ReactElement {
  const busyLabel = BUSY_LABELS[state.status] ?? null;
  useAnnouncement(busyLabel);
  return (
    <>
      {state.status === 'reading' && (
        <ProgressBar label="Export progress" fraction={state.fraction} />
      )}
      <Button
        label={busyLabel ?? `Export as ${format}`}
        isBusy={busyLabel !== null}
        onPress={onPress}
      />
    </>
  );
}
