import type { LocalDate, LocalTime } from '@faith-journal/domain/calendar/local-date';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import { useMemo } from 'react';
import type { LocaleSettings } from '../ports/device-locale';
import { useAccountSelector } from './account-context';

export function useLocaleSettings(): LocaleSettings {
  return useAccountSelector((_, state) => state.localeSettings);
}

export function useToday(): LocalDate {
  return useAccountSelector((_, state) => state.localDateTime.localDate);
}

/** Renders once a minute. */
export function useLocalTime(): LocalTime {
  return useAccountSelector((_, state) => state.localDateTime.localTime);
}

/** Returns the date of an ISO timestamp in the device's time zone. */
export function useLocalDate(timestamp: string): LocalDate {
  const timeZone = useAccountSelector((_, state) => state.localeSettings.timeZone);
  return useMemo(
    () => getLocalDateTime(new Date(timestamp), timeZone).localDate,
    [timestamp, timeZone],
  );
}
