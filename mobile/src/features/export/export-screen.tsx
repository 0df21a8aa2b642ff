import { formatJournalSize } from '@faith-journal/domain/text/format-journal-size';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { DownloadPendingMessage } from '../../components/download-pending-message';
import type { StackScreenProps } from '../../route-params';
import { useAccountSelector } from '../../state/account-context';
import { isJournalComplete } from '../../state/journal-transfer';
import { useEntryIndex } from '../../state/use-entries';
import { useSavedVerses } from '../../state/use-saved-verses';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { SceneCard } from '../../ui/scene-card';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { ExportButton } from './export-button';
import { ExportFailure } from './export-failure';
import { FormatPicker } from './format-picker';
import { useExport } from './use-export';

export function ExportScreen({ navigation }: StackScreenProps<'Export'>): ReactElement {
  const isDownloadComplete = useAccountSelector(isJournalComplete);
  const entryCount = useEntryIndex().entryKeys.length;
  const savedVerseCount = useSavedVerses().length;
  const { state, selectedFormat, selectFormat, startExport } = useExport();
  const header = <ScreenHeader title="Export" onBack={() => navigation.goBack()} />;

  if (!isDownloadComplete) {
    return (
      <ScrollScreen header={header}>
        <DownloadPendingMessage message="You can export once all of it is on this phone, so that nothing is left out." />
      </ScrollScreen>
    );
  }
  if (entryCount + savedVerseCount === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          sceneKey="diningCar"
          title="Nothing to export yet"
          message="After your first check-in, you can take a copy of your journal from here."
        >
          <Button
            isCompact
            variant="soft"
            label="Check in"
            onPress={() => navigation.navigate('CheckIn')}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (state.status === 'failed') {
    return (
      <ScrollScreen header={header}>
        <ExportFailure format={selectedFormat} onRetry={startExport} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <ExportButton
          format={selectedFormat}
          state={state}
          onPress={() => startExport(selectedFormat)}
        />
      }
    >
      <SceneCard
        sceneKey="diningCar"
        title="A copy to keep"
        message={formatJournalSize(entryCount, savedVerseCount)}
      />
      <FormatPicker format={selectedFormat} onChange={selectFormat} />
      <Notice
        icon={LockOpen}
        message="Anyone who has the file can read it, so keep it somewhere private. Drafts aren’t included."
      />
    </ScrollScreen>
  );
}
