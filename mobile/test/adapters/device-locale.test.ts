import { getCalendars, getLocales } from 'expo-localization';
import { deviceLocale } from '../../src/adapters/device-locale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function readSettings(calendar = {}, languageTag = 'en-GB') {
  getLocales.mockReturnValue([{ languageTag, regionCode: 'GB' }]);
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/London', firstWeekday: 2, uses24hourClock: true, ...calendar },
  ]);
  return deviceLocale.getLocaleSettings();
}

it("converts the system's settings", () => {
  expect(readSettings()).toEqual({
    languageTag: 'en-GB',
    regionCode: 'GB',
    timeZone: 'Europe/London',
    firstWeekday: 1,
    uses24HourClock: true,
    usesDayFirstDates: true,
  });
});

it('returns the new zone after travel', () => {
  readSettings();

  expect(readSettings({ timeZone: 'Africa/Lagos' }).timeZone).toBe('Africa/Lagos');
});

it.each([null, 'Unknown/Zone'])("falls back to the engine's zone for %s", (timeZone) => {
  const expectedTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(readSettings({ timeZone }).timeZone).toBe(expectedTimeZone);
});

it.each(['en-AU', 'en-NG', 'en-ZA', 'de-DE', 'pt-BR', 'ar-EG'])(
  'puts the day first for %s',
  (languageTag) => {
    expect(readSettings({}, languageTag).usesDayFirstDates).toBe(true);
  },
);

it.each(['en-US', 'en-CA', 'en-PH', 'ko-KR', 'hu-HU'])(
  'puts the month first for %s',
  (languageTag) => {
    expect(readSettings({}, languageTag).usesDayFirstDates).toBe(false);
  },
);

it('puts the month first for a language tag that Intl rejects', () => {
  expect(readSettings({}, 'en_GB@rg').usesDayFirstDates).toBe(false);
});
