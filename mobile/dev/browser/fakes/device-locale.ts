import { isDayFirstLocale } from '../../../src/adapters/date-order';
import type { DeviceLocale } from '../../../src/ports/device-locale';

export const fakeDeviceLocale: DeviceLocale = {
  getLocaleSettings() {
    const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      languageTag: locale,
      regionCode: new Intl.Locale(locale).region ?? null,
      timeZone,
      firstWeekday: 0,
      uses24HourClock: !hour12,
      usesDayFirstDates: isDayFirstLocale(locale),
    };
  },
};
