import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getRepeatWindowStart } from '@faith-journal/domain/verses/repeat-window';
import { getWeekStartDate } from '@faith-journal/domain/verses/summarize-week';
import type { UserTransaction } from '../database/user-transaction';
import { listEntriesBetween, listEntriesCreatedSince } from '../repositories/entries';

/** Bounds the prompt size and the matcher's time when an import puts many entries on one date. */
const MAX_ENTRY_COUNT = 100;

/** Returns the entries that the verse of localDate is chosen from, newest first. */
export async function listWeekEntries(
  transaction: UserTransaction,
  localDate: LocalDate,
): Promise<Entry[]> {
  const entries = await listEntriesBetween(transaction, getWeekStartDate(localDate), localDate);
  return entries.slice(0, MAX_ENTRY_COUNT);
}

/** Returns the passages recommended in the 14 days before today, newest first. */
export async function listRecommendedRefs(
  transaction: UserTransaction,
  today: LocalDate,
): Promise<VerseRef[]> {
  const minCreatedAt = getRepeatWindowStart(today, transaction.user.timezone);
  const entries = await listEntriesCreatedSince(transaction, minCreatedAt, MAX_ENTRY_COUNT);
  return entries.flatMap((entry) => entry.recommendations.map(({ ref }) => ref));
}
