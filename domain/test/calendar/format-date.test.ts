import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  formatDayHeading,
  formatLongDate,
  formatMediumDate,
  formatMonth,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  getShortWeekdayName,
} from '../../src/calendar/format-date';

const TODAY = '2027-01-09';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('formatLongDate', () => {
  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'is unchanged on a device in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(formatLongDate(TODAY, false, TODAY)).toBe('Saturday, January 9');
    },
  );

  it('includes the year when today is omitted', () => {
    expect(formatLongDate(TODAY, false)).toBe('Saturday, January 9, 2027');
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-10', 'Sunday, January 10'],
    ['2027-01-09', 'Today'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-07', 'Thursday, January 7'],
    ['2026-12-31', 'Thursday, December 31, 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDayHeading(date, false, TODAY)).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-10', 'Jan 10'],
    ['2027-01-09', 'Today'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-03', 'Sunday'],
    ['2027-01-02', 'Jan 2'],
    ['2026-12-28', 'Dec 28, 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, false, TODAY)).toBe(expected);
  });
});

describe('day-first order', () => {
  it.each([
    ['9 Jan', formatShortDate, TODAY],
    ['28 Dec 2026', formatShortDate, '2026-12-28'],
    ['9 January', formatMediumDate, TODAY],
    ['28 December 2026', formatMediumDate, '2026-12-28'],
    ['Saturday 9 January', formatLongDate, TODAY],
    ['Monday 28 December 2026', formatDayHeading, '2026-12-28'],
    ['2 Jan', formatRelativeDate, '2027-01-02'],
  ])('writes %s', (expected, formatDate, date) => {
    expect(formatDate(date, true, TODAY)).toBe(expected);
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['09:30', '9:30 AM'],
    ['12:00', '12:00 PM'],
    ['20:12', '8:12 PM'],
  ])('formats %s as %s on a 12-hour clock', (time, expected) => {
    expect(formatTime(time, false)).toBe(expected);
  });

  it('keeps the hour on a 24-hour clock', () => {
    expect(formatTime('20:12', true)).toBe('20:12');
  });
});

describe('formatMonth', () => {
  it('names the month with its year', () => {
    expect(formatMonth('2026-12')).toBe('December 2026');
  });
});

describe('getShortWeekdayName', () => {
  it('counts weekdays from Sunday', () => {
    expect([0, 6].map(getShortWeekdayName)).toEqual(['Sun', 'Sat']);
  });
});
