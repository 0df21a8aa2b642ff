import type { LocalTime } from '../calendar/local-date';

const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d)?\s*(?:([ap])\.?\s*m\.?)?$/;

/** Reads "13:52", "13:52:00", "1:52 PM" or "1:52 p. m.". Returns null for any other text. */
export function parseDaylioTime(text: string): LocalTime | null {
  const [, hourText, minuteText, dayPeriod] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  let hour = Number(hourText);
  if (!hourText || hour > (dayPeriod ? 12 : 23)) return null;
  if (dayPeriod) hour = (hour % 12) + (dayPeriod === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
