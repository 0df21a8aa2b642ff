import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { and, eq, gt, gte, notExists } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { dailyVerses, users } from '../database/schema';

export interface DailyVerseCohort {
  timezone: string;
  activeSince: Date;
  localDate: LocalDate;
}

export async function listActiveTimezones(
  connection: Connection,
  activeSince: Date,
): Promise<string[]> {
  const rows = await connection
    .selectDistinct({ timezone: users.timezone })
    .from(users)
    .where(gte(users.lastActiveAt, activeSince));
  return rows.map((row) => row.timezone);
}

/** Returns up to limit IDs greater than afterUserId, in ascending order. */
export async function listUserIdsWithoutDailyVerse(
  connection: Connection,
  { timezone, activeSince, localDate }: DailyVerseCohort,
  { afterUserId, limit }: { afterUserId: string; limit: number },
): Promise<string[]> {
  const dailyVerseQuery = connection
    .select()
    .from(dailyVerses)
    .where(and(eq(dailyVerses.userId, users.id), eq(dailyVerses.localDate, localDate)));
  const rows = await connection
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.timezone, timezone),
        gte(users.lastActiveAt, activeSince),
        gt(users.id, afterUserId),
        notExists(dailyVerseQuery),
      ),
    )
    .orderBy(users.id)
    .limit(limit);
  return rows.map((row) => row.id);
}
