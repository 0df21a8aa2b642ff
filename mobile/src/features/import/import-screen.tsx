import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { DownloadPendingMessage } from '../../components/download-pending-message';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { StatusMessage } from '../../components/status-message';
import { useAccountSelector } from '../../state/account-context';
import { isJournalComplete } from '../../state/journal-transfer';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { ChooseFileStep } from './choose-file-step';
import { ImportHeader } from './import-header';
import { ProgressStep } from './progress-step';
import { ReadingStep } from './reading-step';
import { ResultStep } from './result-step';
import { ReviewSteps } from './review-steps';
import { useImport } from './use-import';

export function ImportScreen(): ReactElement {
  const isDownloadComplete = useAccountSelector(isJournalComplete);
  const { state, chooseFile, startImport } = useImport();
  const showSnackbar = useShowSnackbar();
  // Leaving would hide the result, and allow a concurrent import that duplicates entries.
  usePreventRemove(state.status === 'importing', () =>
    showSnackbar({ message: 'You can go back once the import finishes' }),
  );

  if (!isDownloadComplete && (state.status === 'idle' || state.status === 'failed')) {
    return (
      <ScrollScreen header={<ImportHeader />}>
        <DownloadPendingMessage message="You can import once all of it is on this phone, so that nothing is added twice." />
      </ScrollScreen>
    );
  }

  switch (state.status) {
    case 'idle':
    case 'picking':
      return <ChooseFileStep isPicking={state.status === 'picking'} onChooseFile={chooseFile} />;
    case 'reading':
      return <ReadingStep fileName={state.fileName} />;
    case 'refused':
      return (
        <ScrollScreen header={<ImportHeader />}>
          <StatusMessage icon={FileX} title="Nothing was imported" message={state.message}>
            <Button isCompact label="Choose another file" onPress={chooseFile} />
          </StatusMessage>
        </ScrollScreen>
      );
    case 'preview':
      return (
        <ReviewSteps
          fileName={state.fileName}
          plan={state.plan}
          onChooseFile={chooseFile}
          onConfirm={(moodsByName) => startImport(state.file, moodsByName)}
        />
      );
    case 'importing':
      return <ProgressStep fraction={state.fraction} />;
    case 'failed':
      return (
        <ScrollScreen header={<ImportHeader />}>
          <StatusMessage
            icon={CircleAlert}
            title="The import stopped"
            message="Check that this phone has some free space. Anything already added is safe, and trying again adds only the rest."
          >
            <Button
              isCompact
              label="Try again"
              onPress={() => startImport(state.file, state.moodsByName)}
            />
          </StatusMessage>
        </ScrollScreen>
      );
    case 'finished':
      return <ResultStep report={state.report} onChooseFile={chooseFile} />;
  }
}
