import { getCalendars } from 'expo-localization';
import { deviceLocale } from '../../src/adapters/device-locale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: jest.fn(),
}));

function readSettings(calendar = {}) {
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
