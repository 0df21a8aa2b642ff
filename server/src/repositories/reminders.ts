import type { LocalDate, LocalTime } from '@faith-journal/domain/calendar/local-date';
import { and, eq, notExists } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { entries, pushDevices, users } from '../database/schema';

interface ReminderSchedule {
  timezone: string;
  reminderTime: LocalTime;
}

export function listReminderSchedules(connection: Connection): Promise<ReminderSchedule[]> {
  return connection
    .selectDistinct({ timezone: users.timezone, reminderTime: users.reminderTime })
    .from(users)
    .where(eq(users.reminderEnabled, true))
    .orderBy(users.timezone);
}

/** Returns the users on schedule who have no entry on localDate and no device that can notify. */
export async function listUnreachableUserIds(
  connection: Connection,
  schedule: ReminderSchedule,
  localDate: LocalDate,
): Promise<string[]> {
  const checkIns = connection
    .select()
    .from(entries)
    .where(and(eq(entries.userId, users.id), eq(entries.localDate, localDate)));
  const enabledDevices = connection
    .select()
    .from(pushDevices)
    .where(and(eq(pushDevices.userId, users.id), eq(pushDevices.enabled, true)));
  const rows = await connection
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.reminderEnabled, true),
        eq(users.timezone, schedule.timezone),
        eq(users.reminderTime, schedule.reminderTime),
        notExists(checkIns),
        notExists(enabledDevices),
      ),
    );
  return rows.map((row) => row.id);
}
