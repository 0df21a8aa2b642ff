import { buildJournalHtml } from '@faith-journal/domain/export/journal-html';
import { buildJournalJson, type JournalContent } from '@faith-journal/domain/export/journal-json';
import { useState } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { readCompleteJournal } from '../../state/journal-transfer';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { useSettings } from '../../state/use-settings';
import { waitForPaint } from '../../ui/wait-for-paint';

export type ExportFormat = 'JSON' | 'PDF';

export type ExportState =
  | { status: 'idle' | 'failed' }
  | { status: 'reading'; fraction: number }
  /** Lasts from building the file until the share sheet closes. */
  | { status: 'sharing' };

/** Both actions are ignored while an export runs. */
interface ExportFlow {
  state: ExportState;
  selectedFormat: ExportFormat;
  selectFormat: (format: ExportFormat) => void;
  startExport: (format: ExportFormat) => void;
}

export function useExport(): ExportFlow {
  const account = useAccount();
  const navigation = useAppNavigation();
  const { clock, fileTransfer } = useDependencies();
  const { translation } = useSettings();
  const { uses24HourClock, usesDayFirstDates } = useLocaleSettings();
  const today = useToday();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('JSON');
  const isRunning = state.status === 'reading' || state.status === 'sharing';

  function shareJournal(journal: JournalContent, format: ExportFormat): Promise<void> {
    const fileName = `faith-mood-journal-${today}.${format.toLowerCase()}`;
    if (format === 'JSON') {
      return fileTransfer.shareJson(fileName, buildJournalJson(journal, clock.getCurrentTime()));
    }
    const html = buildJournalHtml(journal, {
      today,
      translation,
      uses24HourClock,
      usesDayFirstDates,
    });
    return fileTransfer.sharePdf(fileName, html);
  }

  async function exportJournal(format: ExportFormat): Promise<void> {
    setSelectedFormat(format);
    setState({ status: 'reading', fraction: 0 });
    try {
      const journal = await readCompleteJournal(account, (processedCount, totalCount) =>
        setState({ status: 'reading', fraction: processedCount / totalCount }),
      );
      setState({ status: 'sharing' });
      await waitForPaint();
      // Leaving the screen cancels the export.
      if (navigation.isFocused()) await shareJournal(journal, format);
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed' });
    }
  }

  return {
    state,
    selectedFormat,
    selectFormat(format) {
      if (!isRunning) setSelectedFormat(format);
    },
    startExport(format) {
      if (!isRunning) void exportJournal(format);
    },
  };
}
