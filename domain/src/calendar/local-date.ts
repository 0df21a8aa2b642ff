import * as v from 'valibot';
import { createStringSchema } from '../text/string-schema';

/** A calendar date without a zone, as YYYY-MM-DD. String order equals chronological order. */
export type LocalDate = string;
/** A wall-clock time without a zone, as HH:mm. */
export type LocalTime = string;

export const DAY_MS = 86_400_000;

const MIN_MONTH_DAY_COUNT = 28;
const TIMESTAMP_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-\d\dT(?:[01]\d|2[0-3])(?::[0-5]\d){2}\.\d{3}Z$/;

export const LocalDateSchema = createStringSchema(
  isLocalDate,
  'must be a calendar date from 1900 on, formatted as YYYY-MM-DD',
);
export const LocalTimeSchema = v.pipe(
  v.string('must be a string'),
  v.isoTime('must be a time formatted as HH:mm'),
);
/** An instant in the format of Date.toISOString. String order equals chronological order. */
export const TimestampSchema = createStringSchema(
  isTimestamp,
  'must be an instant from 1900 on, formatted as YYYY-MM-DDTHH:mm:ss.sssZ',
);

function isTimestamp(text: string): boolean {
  if (text < '1900' || !TIMESTAMP_PATTERN.test(text)) return false;
  const day = Number(text.slice(8, 10));
  if (day >= 1 && day <= MIN_MONTH_DAY_COUNT) return true;
  // Date moves a day that its month lacks, such as February 30, into the next month.
  return new Date(text).getUTCDate() === day;
}

export function isLocalDate(text: string): boolean {
  return isTimestamp(`${text}T00:00:00.000Z`);
}

// Date.parse reads YYYY-MM-DD as UTC, so this arithmetic is independent of the device's zone.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when endDate precedes startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
