import { getWeekday, type LocalDate } from './local-date';
import { listMonthDates, type LocalMonth } from './local-month';

export const DAYS_PER_WEEK = 7;

/** Returns the seven weekdays (0 for Sunday through 6 for Saturday), starting at firstWeekday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns the weeks of month, each with seven cells. A cell outside the month is null. */
export function buildMonthCalendar(
  month: LocalMonth,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const dates = listMonthDates(month);
  const weekdays = listWeekdays(firstWeekday);
  const leadingCellCount = weekdays.indexOf(getWeekday(`${month}-01`));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    weekdays.map(
      (_, columnIndex) => dates[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
