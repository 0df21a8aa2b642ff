import type { LocalDate, LocalTime } from '@faith-journal/domain/calendar/local-date';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { LocaleSettings } from '../ports/device-locale';
import { useAccount, useAccountSelector } from './account-context';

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

export function useAccountCreationDate(): LocalDate {
  const { createdAt } = useAccount().initialUser;
  return getLocalDateTime(new Date(createdAt), useLocaleSettings().timeZone).localDate;
}
