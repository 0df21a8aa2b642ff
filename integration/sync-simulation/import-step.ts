import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { ImportFile } from '@faith-journal/domain/import/import-file';
import { planImport } from '@faith-journal/domain/import/plan-import';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { importJournal, readJournal } from '../../mobile/src/state/journal-transfer';
import { isFirstDownloadComplete } from '../../mobile/src/state/sync-status';
import { buildSavedVerse } from '../../server/test/support/build-records';
import type { StepContext } from './step-context';
import { closeNoteEditor } from './verse-steps';

/** Imports two entries, and a note on refKey. The app offers no import during the first download. */
export async function importFile(context: StepContext, refKey: string) {
  const { device, oracle } = context;
  if (!isFirstDownloadComplete(device.account)) return;
  closeNoteEditor(context);
  const texts = [oracle.createWord(), oracle.createWord()];
  const note = oracle.createWord();
  const file: ImportFile = {
    isRefused: false,
    format: 'journal',
    entries: texts.map((text) => buildEntry({ text })),
    savedVerses: [buildSavedVerse({ ref: parseRefKey(refKey), note })],
    skippedRows: [],
  };
  const { entries, savedVerseRecords } = await readJournal(device.account);
  const plan = planImport(file, { entries, savedVerses: savedVerseRecords });
  await importJournal(device.account, plan, new Map());
  oracle.recordInput([...texts, note]);
}
