import { describe, expect, it } from 'vitest';
import { parseDaylioCsv } from '../../src/import/parse-daylio-csv';
import { buildDaylioCsv, parseAcceptedFile } from './run-import';

function readFirstDate(...rows: Parameters<typeof buildDaylioCsv>) {
  return parseAcceptedFile(buildDaylioCsv(...rows)).entries[0]?.localDate;
}

describe('Daylio dates', () => {
  it.each([
    '31/01/2024',
    '1/31/2024',
    '1/31/24',
    '31.01.2024',
    '2024/1/31',
    '31-Jan-2024',
    'January 31, 2024',
    '2024-01-31 00:00:00',
    '45322',
  ])('reads %s as 2024-01-31', (fullDate) => {
    expect(readFirstDate({ full_date: fullDate })).toBe('2024-01-31');
  });

  it.each([
    ['the date cell', [{ full_date: '01/02/2024', date: '1 février' }], '2024-02-01'],
    ['the weekday cell', [{ full_date: '01/02/2024', weekday: 'Tuesday' }], '2024-01-02'],
    ['a day-first row', [{ full_date: '01/02/2024' }, { full_date: '13/02/2024' }], '2024-02-01'],
    ['a month-first row', [{ full_date: '01/02/2024' }, { full_date: '02/13/2024' }], '2024-01-02'],
    ['equal readings', [{ full_date: '02/02/2024' }], '2024-02-02'],
    [
      'the date cell of a two-digit year',
      [{ full_date: '24/01/31', date: '31 Jan' }],
      '2024-01-31',
    ],
  ])('resolves the field order from %s', (_, rows, expected) => {
    expect(readFirstDate(...rows)).toBe(expected);
  });

  it('resolves the century from the weekday cell', () => {
    expect(readFirstDate({ full_date: '12/31/99', weekday: 'Friday' })).toBe('1999-12-31');
  });

  it('prefers the year column to a year that a spreadsheet appended', () => {
    const csv = 'year,date,time,mood\n2018.0,29/03/2027,20:15,good';

    expect(parseAcceptedFile(csv).entries[0]?.localDate).toBe('2018-03-29');
  });

  it('refuses an ambiguous date with a message that locates it', () => {
    expect(parseDaylioCsv(buildDaylioCsv({}, { full_date: '01/02/2024' }))).toEqual({
      isRefused: true,
      message:
        'On line 3, “01/02/2024” could mean February 1, 2024 or January 2, 2024. Write the dates like 2024-01-31, or export the file from Daylio again.',
    });
  });

  it('writes the readings of an ambiguous date in day-first order', () => {
    expect(parseDaylioCsv(buildDaylioCsv({ full_date: '01/02/2024' }), true)).toMatchObject({
      message: expect.stringContaining('1 February 2024 or 2 January 2024'),
    });
  });

  it('refuses an ambiguous date when other rows use both orders', () => {
    const rows = ['13/02/2024', '02/13/2024', '01/02/2024'].map((date) => ({ full_date: date }));

    expect(parseDaylioCsv(buildDaylioCsv(...rows)).isRefused).toBe(true);
  });
});
