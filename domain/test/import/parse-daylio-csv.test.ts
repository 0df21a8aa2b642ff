import { describe, expect, it } from 'vitest';
import { parseDaylioCsv } from '../../src/import/parse-daylio-csv';
import { buildDaylioCsv, parseAcceptedFile } from './run-import';

const HEADER = 'full_date,date,weekday,time,mood,activities,note';
const ROW = '2024-03-04,March 4,Monday,8:15 pm,good,"grateful","A quiet evening"';
const CSV = `${HEADER}\n${ROW}\n`;

describe('parseDaylioCsv', () => {
  it.each([
    [
      'a year column',
      'year,date,weekday,time,mood,activities,note\n2024,4 March,Monday,20:15,good,grateful,A quiet evening',
    ],
    ['a full_date column', CSV],
    ['a scales column', buildDaylioCsv({ activities: 'grateful', note: 'A quiet evening' })],
    ['a byte order mark', `\ufeff${CSV}`],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['spaces around values', CSV.replace('good', ' good ').replace('mood', ' mood ')],
    ['mixed line ends', `${HEADER}\r\n${ROW}\n\r`],
    ['another letter case', CSV.replace('full_date', 'Full Date').replace('good', 'GOOD')],
    ['empty rows', `${HEADER}\n\n  \n${ROW}\n,,,,,,\n`],
    ['a title above the header', `My moods, 2024\n\n${CSV.replaceAll(',', ';')}`],
    ['an unknown first column', `id,${HEADER}\n1,${ROW}`],
    ['trailing delimiters', `${HEADER},\n${ROW},`],
  ])('reads a file with %s', (_, csv) => {
    expect(parseDaylioCsv(csv)).toMatchObject({
      entries: [
        {
          localDate: '2024-03-04',
          localTime: '20:15',
          mood: 7,
          tags: ['grateful'],
          text: 'A quiet evening',
        },
      ],
      skippedRows: [],
    });
  });

  it.each([
    ['7:05', '07:05'],
    ['13:52:00', '13:52'],
    ['12:00 AM', '00:00'],
    ['12:30pm', '12:30'],
    ['3:20\u202fPM', '15:20'],
    ['3:20 p.\u00a0m.', '15:20'],
  ])('reads the time %s as %s', (time, localTime) => {
    expect(parseDaylioCsv(buildDaylioCsv({ time }))).toMatchObject({ entries: [{ localTime }] });
  });

  it('maps the default mood names to the scale', () => {
    const csv = buildDaylioCsv(...['rad', 'good', 'meh', 'bad', 'awful'].map((mood) => ({ mood })));

    expect(parseAcceptedFile(csv).entries.map((entry) => entry.mood)).toEqual([9, 7, 5, 3, 1]);
  });

  it('keeps everything that is not a tag in the text', () => {
    const csv = buildDaylioCsv({
      activities: 'church | Tired  | movies / tv ',
      scales: 'Sleep: 7 | Energy: 3',
      note_title: 'Sunday',
      note: 'A full day',
    });

    expect(parseAcceptedFile(csv).entries[0]).toMatchObject({
      tags: ['tired'],
      text: 'Sunday\n\nA full day\n\nActivities: church, movies / tv\n\nScales: Sleep: 7, Energy: 3',
    });
  });

  it('keeps a sixth feeling in the text', () => {
    const csv = buildDaylioCsv({ activities: 'sad | tired | lonely | hurt | numb | hopeful' });

    expect(parseAcceptedFile(csv).entries[0]?.text).toBe('Activities: hopeful');
  });

  it.each([
    [',,,20:15,good,,', 'It has no date.'],
    [
      '2024-02-30,,,20:15,good,,',
      'The date “2024-02-30” couldn’t be read. Write it like 2024-01-31.',
    ],
    ['2024-03-04,,,,good,,', 'It has no time.'],
    [
      '2024-03-04,,,25:00,good,,',
      'The time “25:00” couldn’t be read. Write it like 20:15 or 8:15 PM.',
    ],
    ['2024-03-04,,,20:15', 'It has no mood.'],
    [
      '2024-03-04,,,20:15,good,,Tired, but glad',
      'It has too many columns. Put quotation marks around its note.',
    ],
    ['2024-03-04,,,20:15,good,,"Truncated', 'A quotation mark is missing or out of place.'],
  ])('skips only the row %s, with its cause', (row, cause) => {
    expect(parseDaylioCsv(`${CSV}${row}`)).toMatchObject({
      entries: [{ text: 'A quiet evening' }],
      skippedRows: [{ location: 'Line 3', cause }],
    });
  });

  it('numbers lines as a text editor does', () => {
    const csv = `Title\n\n${buildDaylioCsv({ note: 'one\ntwo' }, { mood: '', note: 'three\nfour' })}`;

    expect(parseAcceptedFile(csv).skippedRows[0]?.location).toBe('Lines 6 to 7');
  });
});

it('refuses a Windows-1252 file with the line of its first non-ASCII character', () => {
  const csv = 'full_date,time,mood,note\n2024-01-30,09:00,good,Tea\n2024-01-31,09:00,good,Café';

  const result = parseDaylioCsv(Buffer.from(csv, 'latin1').toString('utf8'));

  expect(result).toMatchObject({
    isRefused: true,
    message: expect.stringMatching(/^Line 3 .*UTF-8/),
  });
});
