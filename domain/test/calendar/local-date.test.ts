import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  isLocalDate,
  TimestampSchema,
} from '../../src/calendar/local-date';

describe('isLocalDate', () => {
  it.each(['1900-01-01', '2024-02-29'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each(['', '1899-12-31', '2027-02-29', '2027-13-01', '2027-1-9', '+012027-01-09', 'today'])(
    'rejects "%s"',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});

describe('TimestampSchema', () => {
  it('accepts the last instant of a leap day', () => {
    expect(v.is(TimestampSchema, '2024-02-29T23:59:59.999Z')).toBe(true);
  });

  it.each([
    '2027-04-31T00:00:00.000Z',
    '2027-01-00T00:00:00.000Z',
    '2027-01-09T24:00:00.000Z',
    '2027-01-09T12:60:00.000Z',
    '2027-01-09T12:00:00Z',
  ])('rejects "%s"', (text) => {
    expect(v.is(TimestampSchema, text)).toBe(false);
  });
});

describe.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-03-01', -1, '2024-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
])('from %s by %i days to %s', (startDate, dayCount, endDate) => {
  it('addDays returns the end date', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
