import * as v from 'valibot';
import { DAY_MS, type LocalDate, type LocalTime } from './local-date';

export interface LocalDateTime {
  localDate: LocalDate;
  localTime: LocalTime;
}

export const TimeZoneSchema = v.pipe(
  v.string('must be a string'),
  v.check(isTimeZone, 'must be an IANA time zone name'),
);

// A formatter is slow to construct and holds native memory, so each zone gets only one.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

// Time zone libraries fail on Hermes; a numeric en-US format is identical on every engine.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so lowercase keys bound the size of the map.
  const zoneKey = timeZone.toLowerCase();
  let formatter = formattersByZone.get(zoneKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByZone.set(zoneKey, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { localDate: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };
}

function parseAsUtcMs({ localDate, localTime }: LocalDateTime): number {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  return parseAsUtcMs(getLocalDateTime(new Date(instantMs), timeZone)) - instantMs;
}

/** A repeated wall-clock time resolves to its first occurrence; a skipped one moves past the gap. */
export function getInstant(dateTime: LocalDateTime, timeZone: string): Date {
  const wallClockMs = parseAsUtcMs(dateTime);
  const previousOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const nextOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? previousOffsetMs));
}
