import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { useMemo } from 'react';
import type { EntryIndex } from '../storage/entry-index';
import { getEntryDate } from '../storage/entry-key';
import { useAccount, useAccountSelector } from './account-context';
import { listEntriesInRange, listRecentEntries } from './entry-queries';
import { getEntryStatus, type EntryStatus } from './sync-status';
import { trackEntry } from './track-entry';

export { getEntryDate };

export function useEntryIndex(): EntryIndex {
  return useAccountSelector((account) => account.storage.entries.getIndex());
}

export function useRecentEntries(entryCount: number): Entry[] {
  const index = useEntryIndex();
  return useMemo(() => listRecentEntries(index, entryCount), [index, entryCount]);
}

export function useOldestEntryDate(): LocalDate | undefined {
  const oldestKey = useEntryIndex().entryKeys.at(-1);
  return oldestKey && getEntryDate(oldestKey);
}

/** Newest first. Both dates are inclusive. */
export function useEntriesInRange(startDate: LocalDate, endDate = startDate): Entry[] {
  const index = useEntryIndex();
  return useMemo(() => listEntriesInRange(index, startDate, endDate), [index, startDate, endDate]);
}

/** For a row of a list whose items are entry keys. */
export function useEntryByKey(entryKey: string): Entry | undefined {
  return useAccountSelector((account) => account.storage.entries.getIndex().getEntry(entryKey));
}

/** The result's ID can differ from entryId after a conflict, so pass `entry.id` to actions. */
export function useEntry(entryId: string): Entry | undefined {
  const account = useAccount();
  return useAccountSelector(useMemo(() => trackEntry(account, entryId), [account, entryId]));
}

export function useEntryStatus(entry: Entry): EntryStatus {
  return useAccountSelector((account) => getEntryStatus(account, entry));
}
