import { isTimeZone } from '@faith-journal/domain/calendar/time-zone';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../ports/device-locale';
import { isDayFirstLocale } from './date-order';

/** Hermes rejects some IANA names. Its own zone is the fallback, as it is stale after travel. */
function resolveTimeZone(systemTimeZone: string | null): string {
  if (systemTimeZone !== null && isTimeZone(systemTimeZone)) return systemTimeZone;
  const engineTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return isTimeZone(engineTimeZone) ? engineTimeZone : 'UTC';
}

export const deviceLocale: DeviceLocale = {
  getLocaleSettings() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      timeZone: resolveTimeZone(calendar.timeZone),
      firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
      uses24HourClock: calendar.uses24hourClock ?? false,
      usesDayFirstDates: isDayFirstLocale(locale.languageTag),
    };
  },
};
