import { createRefusal, type ImportFile, type ImportRefusal } from './import-file';
import { checkImportFileSize } from './import-limits';
import { parseDaylioCsv } from './parse-daylio-csv';
import { parseJournalJson } from './parse-journal-json';

/**
 * Reads a JSON export of this app or a Daylio CSV export, recognized by content.
 * usesDayFirstDates formats the dates in a refusal. It never decides how the file is read.
 */
export function parseImportFile(
  text: string,
  usesDayFirstDates = false,
): ImportFile | ImportRefusal {
  // The UTF-16 length is a lower bound of the file's size in bytes.
  const sizeRefusal = checkImportFileSize(text.length);
  if (sizeRefusal) return sizeRefusal;

  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) return createRefusal('This file is empty. Try exporting it again.');
  return firstCharacter === '{' ? parseJournalJson(text) : parseDaylioCsv(text, usesDayFirstDates);
}
