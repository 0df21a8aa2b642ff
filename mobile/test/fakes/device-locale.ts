import type { LocaleSettings } from '../../src/ports/device-locale';

export function createFakeDeviceLocale() {
  let settings: LocaleSettings = {
    languageTag: 'en-US',
    regionCode: 'US',
    timeZone: 'America/Chicago',
    firstWeekday: 0,
    uses24HourClock: false,
    usesDayFirstDates: false,
  };
  return {
    getLocaleSettings: () => ({ ...settings }),
    updateLocaleSettings(changes: Partial<LocaleSettings>) {
      settings = { ...settings, ...changes };
    },
  };
}
