import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { formatMediumDate } from '@faith-journal/domain/calendar/format-date';
import type { SkippedRow } from '@faith-journal/domain/import/import-file';
import type { ImportPlan } from '@faith-journal/domain/import/plan-import';
import {
  formatEntryCount,
  formatJournalSize,
} from '@faith-journal/domain/text/format-journal-size';
import type { ImportRecords } from '../../state/journal-transfer';

const NO_RECORDS: ImportRecords = { entries: [], savedVerses: [] };
const INVALID_RECORD_CAUSE = 'It has a date or text that the journal can’t store.';

export interface ImportReport {
  title: string;
  message: string;
  addedEntryCount: number;
  skippedRows: SkippedRow[];
}

function listInvalidRows({ entries, savedVerses }: ImportRecords): SkippedRow[] {
  const locations = [
    ...entries.map(({ localDate }) => formatMediumDate(localDate)),
    ...savedVerses.map(({ ref }) => formatRef(ref)),
  ];
  return locations.map((location) => ({ location, cause: INVALID_RECORD_CAUSE }));
}

/** invalidRecords are those of the plan's records that failed validation when they were stored. */
export function createImportReport(plan: ImportPlan, invalidRecords = NO_RECORDS): ImportReport {
  const addedEntryCount = plan.entries.length - invalidRecords.entries.length;
  const addedVerseCount = plan.savedVerses.length - invalidRecords.savedVerses.length;
  const skippedRows = [...plan.skippedRows, ...listInvalidRows(invalidRecords)];
  const details = { addedEntryCount, skippedRows };
  const duplicateMessage =
    plan.duplicateCount > 0
      ? `Your journal already had ${formatEntryCount(plan.duplicateCount)} from this file.`
      : null;

  if (addedEntryCount + addedVerseCount > 0) {
    const title = `${formatJournalSize(addedEntryCount, addedVerseCount)} added`;
    return {
      ...details,
      title,
      message: duplicateMessage ?? 'Your story so far, all in one place.',
    };
  }
  if (duplicateMessage === null && skippedRows.length > 0) {
    return {
      ...details,
      title: 'Nothing could be added',
      message: 'The reasons are listed below.',
    };
  }
  const message = duplicateMessage ?? 'This file has no entries or verses to add.';
  return { ...details, title: 'Nothing new', message };
}
