import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { DailyVerseSchema, type DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { decryptJson, encryptJson } from '../database/encryption';
import { dailyVerses } from '../database/schema';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import type { VersionRange } from './sync-state';

const ContentSchema = v.pick(DailyVerseSchema, ['ref', 'moodContext']);

async function selectDailyVerses(
  { connection, user, dataKey }: UserTransaction,
  filter: SQL,
): Promise<DailyVerse[]> {
  const rows = await connection
    .select()
    .from(dailyVerses)
    .where(and(eq(dailyVerses.userId, user.id), filter))
    .orderBy(desc(dailyVerses.localDate));
  return rows.map(({ localDate, state, settingIndex, encryptedContent }) => ({
    localDate,
    state,
    settingIndex,
    ...decryptJson(dataKey, encryptedContent, ContentSchema),
  }));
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

export function listChangedDailyVerses(
  transaction: UserTransaction,
  { firstVersion, lastVersion }: VersionRange,
): Promise<DailyVerse[]> {
  const isInRange = between(dailyVerses.syncVersion, firstVersion, lastVersion);
  return selectDailyVerses(transaction, isInRange);
}

export async function upsertDailyVerse(
  { connection, user, dataKey, allocateSyncVersion }: WriteTransaction,
  { localDate, ref, moodContext, ...fields }: DailyVerse,
): Promise<void> {
  const columns = {
    ...fields,
    encryptedContent: encryptJson(dataKey, { ref, moodContext }),
    syncVersion: allocateSyncVersion(),
  };
  await connection
    .insert(dailyVerses)
    .values({ userId: user.id, localDate, ...columns })
    .onConflictDoUpdate({ target: [dailyVerses.userId, dailyVerses.localDate], set: columns });
}
