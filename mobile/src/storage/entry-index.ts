import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getEntryDate } from './entry-key';
import { applyKeyChanges, sliceKeyRange } from './sorted-keys';

/** The entries that screens show. Any change to an entry produces a new index object. */
export interface EntryIndex {
  /** Newest first. */
  entryKeys: readonly string[];
  entryDates: ReadonlySet<LocalDate>;
  /** Returns undefined for an unreadable value, until it is pulled again. */
  getEntry: (entryKey: string) => Entry | undefined;
}

export function createEntryIndex(
  entryKeys: readonly string[],
  getEntry: EntryIndex['getEntry'],
): EntryIndex {
  return { entryKeys, entryDates: new Set(entryKeys.map(getEntryDate)), getEntry };
}

export function updateEntryIndex(
  index: EntryIndex,
  presenceByKey: ReadonlyMap<string, boolean>,
): EntryIndex {
  const entryKeys = applyKeyChanges(index.entryKeys, presenceByKey);
  const entryDates = new Set(index.entryDates);
  for (const date of new Set([...presenceByKey.keys()].map(getEntryDate))) {
    if (sliceKeyRange(entryKeys, date, date).length > 0) entryDates.add(date);
    else entryDates.delete(date);
  }
  return { ...index, entryKeys, entryDates };
}
