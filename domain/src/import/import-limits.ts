import { formatInteger } from '../text/format-count';
import { createRefusal, type ImportRefusal } from './import-file';

const MAX_IMPORT_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_ENTRY_COUNT = 50_000;

export const ENTRY_COUNT_REFUSAL = createRefusal(
  `This file has more than ${formatInteger(MAX_IMPORT_ENTRY_COUNT)} entries. Split it into smaller files and import each one.`,
);

/** Returns null for an acceptable size. Call it before reading the file into memory. */
export function checkImportFileSize(sizeBytes: number): ImportRefusal | null {
  if (sizeBytes <= MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return null;
  return createRefusal(
    `This file is larger than ${MAX_IMPORT_FILE_MEGABYTES} MB. Check that it is the right one, or split it into smaller files.`,
  );
}
