import { formatMediumDate } from '../calendar/format-date';
import { readRowContent } from './daylio-content';
import { resolveRowDates, type DatedRow } from './daylio-dates';
import { readDaylioRows, type DaylioRow } from './daylio-table';
import { parseDaylioTime } from './daylio-time';
import {
  createRefusal,
  type ImportFile,
  type ImportRefusal,
  type SkippedRow,
  type SourceEntry,
} from './import-file';
import { ENTRY_COUNT_REFUSAL, MAX_IMPORT_ENTRY_COUNT } from './import-limits';

const MAX_QUOTED_VALUE_LENGTH = 40;

function quoteValue(value: string): string {
  const ellipsis = value.length > MAX_QUOTED_VALUE_LENGTH ? '…' : '';
  return `“${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}${ellipsis}”`;
}

function getDateText({ cells }: DaylioRow): string {
  return cells.full_date ?? [cells.date, cells.year].join(' ').trim();
}

function getDateExample({ cells }: DaylioRow): string {
  return cells.full_date === undefined ? '31 January' : '2024-01-31';
}

function describeUnreadableValue(fieldLabel: string, value: string, example: string): string {
  if (value === '') return `It has no ${fieldLabel}.`;
  return `The ${fieldLabel} ${quoteValue(value)} couldn’t be read. Write it like ${example}.`;
}

function refuseAmbiguousDate(row: DatedRow, usesDayFirstDates: boolean): ImportRefusal {
  const readings = row.possibleDates
    .map((date) => formatMediumDate(date, usesDayFirstDates))
    .join(' or ');
  return createRefusal(
    `On line ${row.firstLine}, ${quoteValue(getDateText(row))} could mean ${readings}. Write the dates like ${getDateExample(row)}, or export the file from Daylio again.`,
  );
}

/** Decoding as UTF-8 yields U+FFFD for each non-ASCII character of another encoding. */
function hasReplacementCharacter({ cells }: DaylioRow): boolean {
  return Object.values(cells).some((cell) => cell?.includes('\uFFFD'));
}

function skipRow({ firstLine, lastLine }: DaylioRow, cause: string): SkippedRow {
  const location =
    firstLine === lastLine ? `Line ${firstLine}` : `Lines ${firstLine} to ${lastLine}`;
  return { location, cause };
}

function parseRow(row: DatedRow): SourceEntry | SkippedRow {
  if (row.hasQuoteError) return skipRow(row, 'A quotation mark is missing or out of place.');
  if (row.hasExtraCells) {
    return skipRow(row, 'It has too many columns. Put quotation marks around its note.');
  }
  const [localDate] = row.possibleDates;
  if (!localDate) {
    return skipRow(row, describeUnreadableValue('date', getDateText(row), getDateExample(row)));
  }
  const timeText = row.cells.time ?? '';
  const localTime = parseDaylioTime(timeText);
  if (!localTime)
    return skipRow(row, describeUnreadableValue('time', timeText, '20:15 or 8:15 PM'));
  if (!row.cells.mood) return skipRow(row, 'It has no mood.');
  return { localDate, localTime, ...readRowContent(row), recommendations: [] };
}

/** Reads any generation of Daylio's CSV export, also after a spreadsheet has saved it again. */
export function parseDaylioCsv(
  text: string,
  usesDayFirstDates = false,
): ImportFile | ImportRefusal {
  const rows = readDaylioRows(text, MAX_IMPORT_ENTRY_COUNT + 1);
  if (!rows) {
    return createRefusal(
      'This file doesn’t have Daylio’s full_date, time and mood columns. Choose a CSV export from Daylio, or a JSON export from this app.',
    );
  }
  if (rows.length > MAX_IMPORT_ENTRY_COUNT) return ENTRY_COUNT_REFUSAL;

  const undecodableRow = rows.find(hasReplacementCharacter);
  if (undecodableRow) {
    return createRefusal(
      `Line ${undecodableRow.firstLine} has a character that couldn’t be read. Save the file as CSV UTF-8, or remove that character.`,
    );
  }

  const datedRows = resolveRowDates(rows);
  const ambiguousRow = datedRows.find((row) => row.possibleDates.length > 1);
  if (ambiguousRow) return refuseAmbiguousDate(ambiguousRow, usesDayFirstDates);

  const results = datedRows.map(parseRow);
  return {
    isRefused: false,
    format: 'daylio',
    entries: results.filter((result) => 'localDate' in result),
    savedVerses: [],
    skippedRows: results.filter((result) => 'cause' in result),
  };
}
