import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { addDays, type LocalDate } from '@faith-journal/domain/calendar/local-date';
import { REPEAT_WINDOW_DAYS } from '@faith-journal/domain/entries/recommendation';
import type { DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import {
  runReadTransaction,
  runWriteTransaction,
  type UserTransaction,
  type WriteTransaction,
} from '../database/user-transaction';
import {
  findDailyVerse,
  listDailyVersesBetween,
  upsertDailyVerse,
} from '../repositories/daily-verses';
import { enqueueJobs } from '../repositories/job-queue';
import { ApiError } from './api-error';
import { chooseDailyRef } from './choose-daily-ref';
import { listRecommendedRefs, listWeekEntries } from './recent-entries';
import type { ServerDependencies } from './server-dependencies';
import { calculateUserSettingIndex } from './setting-index';

/** The payload of this task is `{ userId, localDate }`. */
export const BUILD_DAILY_VERSE_TASK = 'buildDailyVerse';

/** Returns the row of localDate. A missing one is created as pending, with its job. */
export async function ensureDailyVerse(
  transaction: WriteTransaction,
  localDate: LocalDate,
  now: Date,
): Promise<DailyVerse> {
  const storedVerse = await findDailyVerse(transaction, localDate);
  if (storedVerse) return storedVerse;

  // A wrong device clock must not fix a verse before the entries of its week exist.
  if (new Date(addDays(localDate, -1)) > now) {
    throw new ApiError('BAD_REQUEST', 'localDate must be at most one day after the UTC date');
  }

  const { connection, user } = transaction;
  const pendingVerse: DailyVerse = {
    localDate,
    state: 'pending',
    ref: null,
    moodContext: null,
    settingIndex: calculateUserSettingIndex(user, localDate),
  };
  await upsertDailyVerse(transaction, pendingVerse);
  await enqueueJobs(connection, BUILD_DAILY_VERSE_TASK, [{ userId: user.id, localDate }]);
  return pendingVerse;
}

/** Stores the ready verse of localDate. Of concurrent calls, the first to commit decides it. */
export async function buildDailyVerse(
  dependencies: ServerDependencies,
  userId: string,
  localDate: LocalDate,
): Promise<void> {
  const { database } = dependencies;
  const [isReady, weekEntries, recentRefs] = await runReadTransaction(
    database,
    userId,
    (transaction) =>
      Promise.all([
        isVerseReady(transaction, localDate),
        listWeekEntries(transaction, localDate),
        listRecentRefs(transaction, localDate),
      ]),
  );
  if (isReady) return;

  const ref = await chooseDailyRef(dependencies, { userId, localDate, weekEntries, recentRefs });

  await runWriteTransaction(database, userId, async (transaction) => {
    if (await isVerseReady(transaction, localDate)) return;
    await upsertDailyVerse(transaction, {
      localDate,
      state: 'ready',
      ref,
      moodContext: weekEntries[0]?.mood ?? null,
      settingIndex: calculateUserSettingIndex(transaction.user, localDate),
    });
  });
}

async function isVerseReady(transaction: UserTransaction, localDate: LocalDate): Promise<boolean> {
  return (await findDailyVerse(transaction, localDate))?.state === 'ready';
}

/** Daily verses come first, so the matcher repeats a recommendation before a daily verse. */
async function listRecentRefs(
  transaction: UserTransaction,
  localDate: LocalDate,
): Promise<VerseRef[]> {
  const [dailyVerses, recommendedRefs] = await Promise.all([
    listDailyVersesBetween(transaction, addDays(localDate, -REPEAT_WINDOW_DAYS), localDate),
    listRecommendedRefs(transaction, localDate),
  ]);
  return [...dailyVerses.flatMap(({ ref }) => ref ?? []), ...recommendedRefs];
}
