import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import { dailyVerses } from '../database/schema';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import { parseDailyVerseRow } from './verse-rows';

async function selectDailyVerses(
  { connection, user }: UserTransaction,
  filter: SQL,
): Promise<DailyVerse[]> {
  const rows = await connection
    .select()
    .from(dailyVerses)
    .where(and(eq(dailyVerses.userId, user.id), filter))
    .orderBy(desc(dailyVerses.localDate));
  return rows.map(parseDailyVerseRow);
}

export async function findDailyVerse(
  transaction: UserTransaction,
  localDate: LocalDate,
): Promise<DailyVerse | undefined> {
  const [dailyVerse] = await selectDailyVerses(transaction, eq(dailyVerses.localDate, localDate));
  return dailyVerse;
}

/** Returns the daily verses from startDate through endDate, newest first. */
export function listDailyVersesBetween(
  transaction: UserTransaction,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyVerse[]> {
  return selectDailyVerses(transaction, between(dailyVerses.localDate, startDate, endDate));
}

export async function upsertDailyVerse(
  { connection, user, allocateSyncVersion }: WriteTransaction,
  { localDate, ref, ...fields }: DailyVerse,
): Promise<void> {
  const columns = {
    ...fields,
    refKey: ref && formatRefKey(ref),
    syncVersion: allocateSyncVersion(),
  };
  await connection
    .insert(dailyVerses)
    .values({ userId: user.id, localDate, ...columns })
    .onConflictDoUpdate({ target: [dailyVerses.userId, dailyVerses.localDate], set: columns });
}
