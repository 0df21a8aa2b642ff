import { addDays, type LocalDate, type LocalTime } from '../calendar/local-date';
import { getInstant, getLocalDateTime, type LocalDateTime } from '../calendar/time-zone';

/** iOS keeps at most 64 pending notifications. */
const PLAN_DAY_COUNT = 60;
/** UTC offsets span 26 hours, so the dates of two zones differ by at most this many days. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

export interface Reminder extends LocalDateTime {
  timeZone: string;
}

export interface ReminderPlanInput {
  now: Date;
  timeZone: string;
  /** Null while reminders are off or not permitted. */
  reminderTime: LocalTime | null;
  entryDates: ReadonlySet<LocalDate>;
  /** The `upcoming` and `delivered` reminders of the previous plan; empty for the first plan. */
  previousReminders: readonly Reminder[];
}

export interface ReminderPlan {
  /** The notifications that must be scheduled, in date order. All others must be cancelled. */
  upcoming: Reminder[];
  /** Previous reminders that are past due, kept while their date can recur in some zone. */
  delivered: Reminder[];
}

/** Plans one reminder per date, except dates with an entry or an already delivered reminder. */
export function planReminders(input: ReminderPlanInput): ReminderPlan {
  const { now, timeZone, reminderTime, entryDates, previousReminders } = input;
  const today = getLocalDateTime(now, timeZone).localDate;
  const earliestCurrentDate = addDays(today, -MAX_ZONE_DIFFERENCE_DAYS);
  const latestCurrentDate = addDays(today, MAX_ZONE_DIFFERENCE_DAYS);

  // The date comparison skips the zone conversion, which is slow on Hermes, for later dates.
  function isPastDue(reminder: Reminder): boolean {
    return (
      reminder.localDate <= latestCurrentDate && getInstant(reminder, reminder.timeZone) <= now
    );
  }

  const delivered = previousReminders.filter(
    (reminder) => reminder.localDate >= earliestCurrentDate && isPastDue(reminder),
  );
  if (reminderTime === null) return { upcoming: [], delivered };

  const deliveredDates = new Set(delivered.map((reminder) => reminder.localDate));
  const upcoming = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => addDays(today, index))
    .filter((date) => !entryDates.has(date) && !deliveredDates.has(date))
    .map((localDate) => ({ localDate, localTime: reminderTime, timeZone }))
    .filter((reminder) => !isPastDue(reminder));
  return { upcoming, delivered };
}
