import { addDays, type LocalDate } from '../calendar/local-date';
import {
  addMonths,
  getLocalMonth,
  listMonthDates,
  MONTHS_PER_YEAR,
  type LocalMonth,
} from '../calendar/local-month';
import { calculateAverageMood, calculateDailyMoods, type DatedMood } from './daily-moods';

/** Twelve calendar months. Both dates are inclusive. */
export interface YearRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface YearGridRow {
  month: LocalMonth;
  /** One per date of the month within the range. averageMood is null on a date without entries. */
  cells: { localDate: LocalDate; averageMood: number | null }[];
  /** Null when dayCount is 0. */
  averageMood: number | null;
  /** Number of dates with entries. */
  dayCount: number;
}

/** A yearOffset of 0 gives the twelve months that end today, 1 the twelve before, and so on. */
export function getYearRange(today: LocalDate, yearOffset: number): YearRange {
  const nextMonth = addMonths(getLocalMonth(today), 1 - yearOffset * MONTHS_PER_YEAR);
  return {
    startDate: `${addMonths(nextMonth, -MONTHS_PER_YEAR)}-01`,
    endDate: yearOffset === 0 ? today : addDays(`${nextMonth}-01`, -1),
  };
}

/** Returns one row per month of the range, oldest first. Entries outside the range are ignored. */
export function buildYearGrid(
  entries: readonly DatedMood[],
  { startDate, endDate }: YearRange,
): YearGridRow[] {
  const daysByDate = new Map(calculateDailyMoods(entries).map((day) => [day.localDate, day]));
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const month = addMonths(getLocalMonth(startDate), monthIndex);
    const dates = listMonthDates(month).filter((date) => date <= endDate);
    const dailyMoods = dates.flatMap((date) => daysByDate.get(date) ?? []);
    return {
      month,
      cells: dates.map((localDate) => ({
        localDate,
        averageMood: daysByDate.get(localDate)?.averageMood ?? null,
      })),
      averageMood: calculateAverageMood(dailyMoods),
      dayCount: dailyMoods.length,
    };
  });
}
