import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { Connection } from '../database/database';
import {
  listActiveTimezones,
  listUserIdsWithoutDailyVerse,
  type DailyVerseCohort,
} from '../repositories/active-users';
import { enqueueBatchJobs } from '../repositories/job-queue';
import type { ServerDependencies } from './server-dependencies';

/** The payload of this task is `{ userId, localDate }`. */
export const BUILD_SCHEDULED_DAILY_VERSE_TASK = 'buildScheduledDailyVerse';

// The window spans several runs, so a later run enqueues what a missed one would have.
const WINDOW_START_TIME = '05:00';
const WINDOW_END_TIME = '06:00';
const ACTIVITY_WINDOW_MS = 14 * DAY_MS;
const PAGE_USER_COUNT = 5000;

/** Enqueues a job for each active user whose local time is 05:00 and who has no verse today. */
export async function enqueueDueDailyVerses({
  database: { connection },
  clock,
}: ServerDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const activeSince = new Date(now.getTime() - ACTIVITY_WINDOW_MS);

  for (const timezone of await listActiveTimezones(connection, activeSince)) {
    const { localDate, localTime } = getLocalDateTime(now, timezone);
    if (localTime >= WINDOW_START_TIME && localTime < WINDOW_END_TIME) {
      await enqueueCohort(connection, { timezone, activeSince, localDate });
    }
  }
}

async function enqueueCohort(connection: Connection, cohort: DailyVerseCohort): Promise<void> {
  let userIds: string[] = [];
  do {
    const page = { afterUserId: userIds.at(-1) ?? '', limit: PAGE_USER_COUNT };
    userIds = await listUserIdsWithoutDailyVerse(connection, cohort, page);
    const payloads = userIds.map((userId) => ({ userId, localDate: cohort.localDate }));
    await enqueueBatchJobs(connection, BUILD_SCHEDULED_DAILY_VERSE_TASK, payloads);
  } while (userIds.length === PAGE_USER_COUNT);
}
