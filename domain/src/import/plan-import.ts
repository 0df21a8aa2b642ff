import type { LocalDate } from '../calendar/local-date';
import { MAX_ENTRY_TEXT_LENGTH, type Entry } from '../entries/entry';
import { splitText } from '../text/split-text';
import type { SavedVerseRecord } from '../verses/saved-verse';
import type { ImportFile, SourceEntry } from './import-file';
import { mergeSavedVerses, type PlannedVerse } from './merge-saved-verses';
import { removeDuplicates } from './remove-duplicates';

export interface PlannedEntry extends SourceEntry {
  /** Above 0 in an entry that continues a long text. */
  partIndex: number;
}

export interface UnknownMood {
  /** In lowercase. */
  name: string;
  entryCount: number;
}

export interface ImportPlan extends Pick<ImportFile, 'format' | 'skippedRows'> {
  /** The entries to add, each through createImportedEntry. */
  entries: PlannedEntry[];
  /** The verses to add or update, each through createImportedVerse. */
  savedVerses: PlannedVerse[];
  /** Dates of the oldest and newest entry to add. Null when there is none. */
  dateRange: { startDate: LocalDate; endDate: LocalDate } | null;
  /** Names that the user must map to the mood scale, most frequent first. */
  unknownMoods: UnknownMood[];
  /** Number of entries that the journal already has. */
  duplicateCount: number;
  /** Number of items in `entries` that continue a long text. */
  continuationCount: number;
}

export interface CurrentJournal {
  /** Includes unsynced entries. */
  entries: readonly Entry[];
  /** Includes tombstones, so that a restored verse descends from its deletion. */
  savedVerses: readonly SavedVerseRecord[];
}

/** Only the first part has tags and verses, so that Insights counts them once. */
function splitEntry(entry: SourceEntry): PlannedEntry[] {
  return splitText(entry.text, MAX_ENTRY_TEXT_LENGTH).map((text, partIndex) =>
    partIndex === 0
      ? { ...entry, text, partIndex }
      : { ...entry, text, partIndex, tags: [], recommendations: [] },
  );
}

function listUnknownMoods(entries: readonly PlannedEntry[]): UnknownMood[] {
  const countsByName = new Map<string, number>();
  for (const { mood } of entries) {
    if (typeof mood === 'string') countsByName.set(mood, (countsByName.get(mood) ?? 0) + 1);
  }
  return Array.from(countsByName, ([name, entryCount]) => ({ name, entryCount })).sort(
    (first, second) => second.entryCount - first.entryCount,
  );
}

function findDateRange(entries: readonly PlannedEntry[]): ImportPlan['dateRange'] {
  if (entries.length === 0) return null;
  const dates = entries.map((entry) => entry.localDate);
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** Determines what importing file adds to journal. The plan also holds the preview's figures. */
export function planImport(file: ImportFile, journal: CurrentJournal): ImportPlan {
  const fileEntries = file.entries.flatMap(splitEntry);
  const entries = removeDuplicates(fileEntries, journal.entries);
  return {
    format: file.format,
    entries,
    savedVerses: mergeSavedVerses(file.savedVerses, journal.savedVerses),
    dateRange: findDateRange(entries),
    unknownMoods: listUnknownMoods(entries),
    duplicateCount: fileEntries.length - entries.length,
    continuationCount: entries.filter((entry) => entry.partIndex > 0).length,
    skippedRows: file.skippedRows,
  };
}
