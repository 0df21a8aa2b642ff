import { addDays, type LocalDate } from '../calendar/local-date';
import { getInstant } from '../calendar/time-zone';
import { REPEAT_WINDOW_DAYS } from '../entries/recommendation';

/**
 * Returns the earliest createdAt of the entries whose passages are avoided today. localDate would
 * miss an entry that was just written for an earlier date.
 */
export function getRepeatWindowStart(today: LocalDate, timeZone: string): string {
  const localDate = addDays(today, -REPEAT_WINDOW_DAYS);
  return getInstant({ localDate, localTime: '00:00' }, timeZone).toISOString();
}
