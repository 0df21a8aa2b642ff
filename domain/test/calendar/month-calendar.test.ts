import { describe, expect, it } from 'vitest';
import { addMonths } from '../../src/calendar/local-month';
import { buildMonthCalendar } from '../../src/calendar/month-calendar';

describe('buildMonthCalendar', () => {
  it.each([
    [0, 5],
    [1, 4],
    [6, 6],
  ])(
    'with firstWeekday %i, starts a month on Friday in column %i',
    (firstWeekday, expectedIndex) => {
      const [firstWeek] = buildMonthCalendar('2027-01', firstWeekday);

      expect(firstWeek?.indexOf('2027-01-01')).toBe(expectedIndex);
    },
  );

  it('pads the last week to seven cells', () => {
    expect(buildMonthCalendar('2024-02', 1).at(-1)).toEqual([
      '2024-02-26',
      '2024-02-27',
      '2024-02-28',
      '2024-02-29',
      null,
      null,
      null,
    ]);
  });

  it.each([
    ['2026-02', 4],
    ['2027-01', 6],
  ])('gives %s %i weeks', (month, expectedCount) => {
    expect(buildMonthCalendar(month, 0)).toHaveLength(expectedCount);
  });
});

describe('addMonths', () => {
  it.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -13, '2025-12'],
  ])('moves %s by %i to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});
