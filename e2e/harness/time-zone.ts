import { addDays, type LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';

/** Not UTC, so that code which confuses the two fails. */
export const TIME_ZONE = 'America/Chicago';

/** Returns the real date in TIME_ZONE, shifted by dayOffset: -1 is yesterday. */
export function getLocalDate(dayOffset = 0): LocalDate {
  return addDays(getLocalDateTime(new Date(), TIME_ZONE).localDate, dayOffset);
}
