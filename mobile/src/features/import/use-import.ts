import type { ImportFile } from '@faith-journal/domain/import/import-file';
import { checkImportFileSize } from '@faith-journal/domain/import/import-limits';
import { parseImportFile } from '@faith-journal/domain/import/parse-import-file';
import { planImport, type ImportPlan } from '@faith-journal/domain/import/plan-import';
import { useState } from 'react';
import type { PickedFile } from '../../ports/file-transfer';
import type { Account } from '../../state/account';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import {
  importJournal,
  isJournalComplete,
  readCompleteJournal,
} from '../../state/journal-transfer';
import { useLocaleSettings } from '../../state/use-local-time';
import { waitForPaint } from '../../ui/wait-for-paint';
import { createImportReport, type ImportReport } from './import-report';

export type MoodsByName = ReadonlyMap<string, number>;

type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'reading'; fileName: string }
  | { status: 'refused'; message: string }
  | { status: 'preview'; fileName: string; file: ImportFile; plan: ImportPlan }
  | { status: 'importing'; fraction: number }
  | { status: 'failed'; file: ImportFile; moodsByName: MoodsByName }
  | { status: 'finished'; report: ImportReport };

interface ImportFlow {
  state: ImportState;
  chooseFile: () => void;
  startImport: (file: ImportFile, moodsByName: MoodsByName) => void;
}

const UNREADABLE_FILE_MESSAGE =
  'This file couldn’t be opened. If it is in cloud storage, save it to this phone first. If it comes from a spreadsheet, save it as CSV UTF-8.';

async function createPlan(account: Account, file: ImportFile): Promise<ImportPlan> {
  const { entries, savedVerseRecords } = await readCompleteJournal(account);
  return planImport(file, { entries, savedVerses: savedVerseRecords });
}

async function previewFile(
  account: Account,
  pickedFile: PickedFile,
  usesDayFirstDates: boolean,
): Promise<ImportState> {
  const file =
    checkImportFileSize(pickedFile.sizeBytes) ??
    parseImportFile(await pickedFile.readText(), usesDayFirstDates);
  if (file.isRefused) return { status: 'refused', message: file.message };
  const plan = await createPlan(account, file);
  if (plan.entries.length + plan.savedVerses.length === 0) {
    return { status: 'finished', report: createImportReport(plan, usesDayFirstDates) };
  }
  return { status: 'preview', fileName: pickedFile.name, file, plan };
}

export function useImport(): ImportFlow {
  const account = useAccount();
  const { fileTransfer, haptics } = useDependencies();
  const { usesDayFirstDates } = useLocaleSettings();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    setState({ status: 'picking' });
    try {
      const pickedFile = await fileTransfer.pickFile();
      if (!pickedFile) return setState({ status: 'idle' });
      setState({ status: 'reading', fileName: pickedFile.name });
      await waitForPaint();
      setState(await previewFile(account, pickedFile, usesDayFirstDates));
    } catch {
      // While the journal is incomplete, `idle` shows the download instead.
      if (!isJournalComplete(account)) return setState({ status: 'idle' });
      setState({ status: 'refused', message: UNREADABLE_FILE_MESSAGE });
    }
  }

  async function importFile(file: ImportFile, moodsByName: MoodsByName): Promise<void> {
    setState({ status: 'importing', fraction: 0 });
    try {
      await waitForPaint();
      // The preview's plan is stale after a sync, or after an attempt that failed partway.
      const plan = await createPlan(account, file);
      const invalidRecords = await importJournal(
        account,
        plan,
        moodsByName,
        (processedCount, totalCount) =>
          setState({ status: 'importing', fraction: processedCount / totalCount }),
      );
      haptics.playSuccess();
      setState({
        status: 'finished',
        report: createImportReport(plan, usesDayFirstDates, invalidRecords),
      });
    } catch {
      setState({ status: 'failed', file, moodsByName });
    }
  }

  return {
    state,
    chooseFile: () => void chooseFile(),
    startImport: (file, moodsByName) => void importFile(file, moodsByName),
  };
}
