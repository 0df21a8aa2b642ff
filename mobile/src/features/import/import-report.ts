import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { formatMediumDate } from '@faith-journal/domain/calendar/format-date';
import type { SkippedRow } from '@faith-journal/domain/import/import-file';
import type { ImportPlan } from '@faith-journal/domain/import/plan-import';
import { formatCount } from '@faith-journal/domain/text/format-count';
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
  hasAddedRecords: boolean;
  skippedRows: SkippedRow[];
}

function listInvalidRows(
  { entries, savedVerses }: ImportRecords,
  usesDayFirstDates: boolean,
): SkippedRow[] {
  const locations = [
    ...entries.map(({ localDate }) => formatMediumDate(localDate, usesDayFirstDates)),
    ...savedVerses.map(({ ref }) => formatRef(ref)),
  ];
  return locations.map((location) => ({ location, cause: INVALID_RECORD_CAUSE }));
}

function describeOmittedRows(duplicateCount: number, skippedCount: number): string {
  const sentences: string[] = [];
  if (skippedCount > 0) sentences.push(`${formatCount(skippedCount, 'row')} couldn’t be imported.`);
  if (duplicateCount > 0) {
    sentences.push(`Your journal already had ${formatEntryCount(duplicateCount)} from this file.`);
  }
  return sentences.join(' ');
}

/** invalidRecords are those of the plan's records that failed validation when they were stored. */
export function createImportReport(
  plan: ImportPlan,
  usesDayFirstDates: boolean,
  invalidRecords = NO_RECORDS,
): ImportReport {
  const addedEntryCount = plan.entries.length - invalidRecords.entries.length;
  const addedVerseCount = plan.savedVerses.length - invalidRecords.savedVerses.length;
  const skippedRows = [...plan.skippedRows, ...listInvalidRows(invalidRecords, usesDayFirstDates)];
  const omittedRowsMessage = describeOmittedRows(plan.duplicateCount, skippedRows.length);

  if (addedEntryCount + addedVerseCount === 0) {
    const message = omittedRowsMessage || 'This file has no entries or verses to add.';
    return { title: 'Nothing new', message, hasAddedRecords: false, skippedRows };
  }
  return {
    title: `${formatJournalSize(addedEntryCount, addedVerseCount)} added`,
    message: omittedRowsMessage || 'Your story so far, all in one place.',
    hasAddedRecords: true,
    skippedRows,
  };
}
