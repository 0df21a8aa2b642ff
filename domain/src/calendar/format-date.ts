import { countDaysBetween, getWeekday, type LocalDate, type LocalTime } from './local-date';
import type { LocalMonth } from './local-month';
import { DAYS_PER_WEEK } from './month-calendar';

// Tables instead of Intl.DateTimeFormat, which makes a native call per date on Hermes.
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];
const ABBREVIATION_LENGTH = 3;

/** Returns "Sunday" for 0 through "Saturday" for 6. */
export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday];
  if (!name) throw new Error(`weekday must be an integer from 0 to 6, received ${weekday}`);
  return name;
}

/** Returns "Sun" for 0 through "Sat" for 6. */
export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, ABBREVIATION_LENGTH);
}

/** Returns "January". */
export function getMonthName(month: LocalMonth): string {
  const name = MONTH_NAMES[Number(month.slice(5, 7)) - 1];
  if (!name) throw new Error(`month must start with YYYY-MM, received "${month}"`);
  return name;
}

/** Returns "Jan". */
export function getShortMonthName(month: LocalMonth): string {
  return getMonthName(month).slice(0, ABBREVIATION_LENGTH);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns "January 2027". */
export function formatMonth(month: LocalMonth): string {
  return `${getMonthName(month)} ${getYear(month)}`;
}

function joinDateParts(
  date: LocalDate,
  monthName: string,
  usesDayFirstDates: boolean,
  today: LocalDate | undefined,
): string {
  const day = getDayOfMonth(date);
  const year = getYear(date);
  if (today && getYear(today) === year) {
    return usesDayFirstDates ? `${day} ${monthName}` : `${monthName} ${day}`;
  }
  return usesDayFirstDates ? `${day} ${monthName} ${year}` : `${monthName} ${day}, ${year}`;
}

/** Returns "Jan 6" or "6 Jan" in the year of today. Otherwise, or without today, adds the year. */
export function formatShortDate(
  date: LocalDate,
  usesDayFirstDates: boolean,
  today?: LocalDate,
): string {
  return joinDateParts(date, getShortMonthName(date), usesDayFirstDates, today);
}

/** Returns "January 6" or "6 January", with the year as in formatShortDate. */
export function formatMediumDate(
  date: LocalDate,
  usesDayFirstDates: boolean,
  today?: LocalDate,
): string {
  return joinDateParts(date, getMonthName(date), usesDayFirstDates, today);
}

/** Returns "Saturday, January 9" or "Saturday 9 January", with the year as in formatShortDate. */
export function formatLongDate(
  date: LocalDate,
  usesDayFirstDates: boolean,
  today?: LocalDate,
): string {
  const weekdayName = getWeekdayName(getWeekday(date));
  const mediumDate = formatMediumDate(date, usesDayFirstDates, today);
  return usesDayFirstDates ? `${weekdayName} ${mediumDate}` : `${weekdayName}, ${mediumDate}`;
}

/** Returns "Today", "Yesterday" or the long date. */
export function formatDayHeading(
  date: LocalDate,
  usesDayFirstDates: boolean,
  today: LocalDate,
): string {
  const ageDays = countDaysBetween(date, today);
  return RELATIVE_DAY_NAMES[ageDays] ?? formatLongDate(date, usesDayFirstDates, today);
}

/** Returns "Today", "Yesterday", the weekday within the last week, or the short date. */
export function formatRelativeDate(
  date: LocalDate,
  usesDayFirstDates: boolean,
  today: LocalDate,
): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays < 0 || ageDays >= DAYS_PER_WEEK) {
    return formatShortDate(date, usesDayFirstDates, today);
  }
  return RELATIVE_DAY_NAMES[ageDays] ?? getWeekdayName(getWeekday(date));
}

/** Returns "8:12 PM" or "20:12". */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}
