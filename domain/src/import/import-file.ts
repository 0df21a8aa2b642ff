import type { Entry } from '../entries/entry';
import type { ExportedVerse } from '../export/journal-json';

/** An entry as a file states it. Its text may exceed MAX_ENTRY_TEXT_LENGTH. */
export interface SourceEntry extends Pick<
  Entry,
  'localDate' | 'localTime' | 'tags' | 'text' | 'recommendations'
> {
  /** A string is a custom Daylio mood name, which the user maps to a number. */
  mood: number | string;
  /** Daylio files have no instants. */
  createdAt?: string;
  updatedAt?: string;
}

/** Both fields are user-facing text. */
export interface SkippedRow {
  /** Such as "Line 12" in a CSV file, or "Entry 3" in a JSON file. */
  location: string;
  cause: string;
}

export interface ImportFile {
  isRefused: false;
  format: 'daylio' | 'journal';
  entries: SourceEntry[];
  savedVerses: ExportedVerse[];
  skippedRows: SkippedRow[];
}

/** The result for a file of which nothing can be imported. */
export interface ImportRefusal {
  isRefused: true;
  /** User-facing text that states the cause and the fix. */
  message: string;
}

export function createRefusal(message: string): ImportRefusal {
  return { isRefused: true, message };
}
