import { countDaysBetween, type LocalDate } from './local-date';

/** A calendar month, as YYYY-MM. String order equals chronological order. */
export type LocalMonth = string;

export const MONTHS_PER_YEAR = 12;

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getLocalMonth(firstDay.toISOString());
}

export function listMonthDates(month: LocalMonth): LocalDate[] {
  const dayCount = countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}
