import { getDayOfMonth, getWeekdayName, MONTH_NAMES } from '../calendar/format-date';
import { addDays, getWeekday, isLocalDate, type LocalDate } from '../calendar/local-date';
import type { DaylioRow } from './daylio-table';

export interface DatedRow extends DaylioRow {
  /** Empty when the date is unreadable; more than one when it is ambiguous. */
  possibleDates: LocalDate[];
}

/** Index of each field among the three parts of a written date. */
interface FieldOrder {
  year: number;
  month: number;
  day: number;
}

interface DateCandidate {
  localDate: LocalDate;
  order: FieldOrder;
}

const YEAR_FIRST: FieldOrder = { year: 0, month: 1, day: 2 };
const DAY_FIRST: FieldOrder = { day: 0, month: 1, year: 2 };
const MONTH_FIRST: FieldOrder = { month: 0, day: 1, year: 2 };

const SPREADSHEET_SERIAL_PATTERN = /^\d{5}$/;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';
const MIN_MONTH_ABBREVIATION_LENGTH = 3;

function splitDate(text: string): string[] {
  return text.toLowerCase().match(/\d+|[^\d\s.,/-]+/g) ?? [];
}

function getDateParts({ cells }: DaylioRow): string[] {
  if (cells.full_date !== undefined) return splitDate(cells.full_date);
  // A spreadsheet may append the current year to `date`, so only its first two parts count.
  return [...splitDate(cells.date ?? '').slice(0, 2), ...splitDate(cells.year ?? '')];
}

/** Converts an English month name or abbreviation to its number. Other parts are unchanged. */
function replaceMonthName(part: string): string {
  if (part.length < MIN_MONTH_ABBREVIATION_LENGTH) return part;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(part));
  return monthIndex === -1 ? part : String(monthIndex + 1);
}

function matchesWeekdayCell(date: LocalDate, { cells }: DaylioRow): boolean {
  return getWeekdayName(getWeekday(date)).toLowerCase() === cells.weekday?.toLowerCase();
}

/** In any language, a single number in the `date` cell is the day of the month. */
function matchesDateCell(date: LocalDate, { cells }: DaylioRow): boolean {
  const numbers = cells.date?.match(/\d+/g);
  return numbers?.length === 1 && Number(numbers[0]) === getDayOfMonth(date);
}

/** Returns the items that satisfy predicate, or all items when none does. */
function preferItems<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const matchingItems = items.filter(predicate);
  return matchingItems.length > 0 ? matchingItems : items;
}

function readDate(row: DaylioRow, order: FieldOrder): LocalDate | undefined {
  const parts = getDateParts(row);
  const year = parts[order.year] ?? '';
  const month = replaceMonthName(parts[order.month] ?? '').padStart(2, '0');
  const day = (parts[order.day] ?? '').padStart(2, '0');
  const fullYears = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  const dates = fullYears.map((fullYear) => `${fullYear}-${month}-${day}`).filter(isLocalDate);
  return preferItems(dates, (date) => matchesWeekdayCell(date, row))[0];
}

/** Lists the readings of a row's date that its own cells leave possible. */
function listCandidates(row: DaylioRow): DateCandidate[] {
  const fullDate = row.cells.full_date ?? '';
  if (isLocalDate(fullDate)) return [{ localDate: fullDate, order: YEAR_FIRST }];
  if (SPREADSHEET_SERIAL_PATTERN.test(fullDate)) {
    return [{ localDate: addDays(SPREADSHEET_EPOCH_DATE, Number(fullDate)), order: YEAR_FIRST }];
  }
  const candidates = [YEAR_FIRST, DAY_FIRST, MONTH_FIRST].flatMap((order) => {
    const localDate = readDate(row, order);
    return localDate ? { localDate, order } : [];
  });
  const dayMatches = preferItems(candidates, ({ localDate }) => matchesDateCell(localDate, row));
  return preferItems(dayMatches, ({ localDate }) => matchesWeekdayCell(localDate, row));
}

/** Resolves a date such as 01/02/2024 from the row's other cells, then from the other rows. */
export function resolveRowDates(rows: readonly DaylioRow[]): DatedRow[] {
  const readings = rows.map((row) => ({ row, candidates: listCandidates(row) }));
  const confirmedOrders = new Set(
    readings.flatMap(({ candidates }) => (candidates.length === 1 ? candidates[0]?.order : [])),
  );
  return readings.map(({ row, candidates }) => {
    const matches = preferItems(candidates, ({ order }) => confirmedOrders.has(order));
    return { ...row, possibleDates: [...new Set(matches.map(({ localDate }) => localDate))] };
  });
}
