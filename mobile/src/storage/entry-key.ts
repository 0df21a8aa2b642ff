import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';

const TOMBSTONE_PREFIX = 'deleted/';
const LOCAL_DATE_LENGTH = 10;
const UUID_LENGTH = 36;

/** The string order of entry keys equals the journal's order, so sorting parses no value. */
export function formatEntryKey(record: EntryRecord): string {
  return isTombstone(record)
    ? TOMBSTONE_PREFIX + record.id
    : `${record.localDate}/${record.createdAt}/${record.id}`;
}

export function isTombstoneKey(entryKey: string): boolean {
  return entryKey.startsWith(TOMBSTONE_PREFIX);
}

export function getEntryId(entryKey: string): string {
  return entryKey.slice(-UUID_LENGTH);
}

export function getEntryDate(entryKey: string): LocalDate {
  return entryKey.slice(0, LOCAL_DATE_LENGTH);
}

export function getEntryCreatedAt(entryKey: string): string {
  return entryKey.slice(LOCAL_DATE_LENGTH + 1, -UUID_LENGTH - 1);
}
