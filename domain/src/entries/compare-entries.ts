import type { Entry } from './entry';

type EntrySortKey = Pick<Entry, 'localDate' | 'createdAt' | 'id'>;

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Comparator for chronological order, oldest first. */
export function compareEntries(first: EntrySortKey, second: EntrySortKey): number {
  return (
    compareStrings(first.localDate, second.localDate) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}
