import { countDaysBetween, type LocalDate } from './local-date';

const CYCLE_START_DATE = '1900-01-01';

/** Cycles through items, advancing by one index a day. Throws when items is empty. */
export function selectByDate<Item>(items: readonly Item[], date: LocalDate): Item {
  const item = items.at(countDaysBetween(CYCLE_START_DATE, date) % items.length);
  if (item === undefined) throw new Error('items must have at least one item');
  return item;
}
