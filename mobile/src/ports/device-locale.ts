export interface LocaleSettings {
  /** BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code from the device's settings, not from its location. */
  regionCode: string | null;
  /** An IANA name that Intl.DateTimeFormat accepts on this device. */
  timeZone: string;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  /** True for "9 January", false for "January 9". */
  usesDayFirstDates: boolean;
}

export interface DeviceLocale {
  /** Reads the current values, which change with travel and system settings. */
  getLocaleSettings(): LocaleSettings;
}
