import { describe, expect, it } from 'vitest';
import { checkImportFileSize } from '../../src/import/import-limits';
import { parseImportFile } from '../../src/import/parse-import-file';
import fixture from '../fixtures/journal-export-v1.json';
import { parseAcceptedFile } from './run-import';

function buildJson(overrides: object) {
  return JSON.stringify({ ...fixture, ...overrides });
}

function buildLongCsv(rowCount: number) {
  return `full_date,time,mood\n${'2024-03-04,20:15,good\n'.repeat(rowCount)}`;
}

describe('parseImportFile', () => {
  it('opens the whole export of format version 1', () => {
    expect(parseImportFile(buildJson({}))).toEqual({
      isRefused: false,
      format: 'journal',
      entries: fixture.entries,
      savedVerses: fixture.savedVerses,
      skippedRows: [],
    });
  });

  it('recognizes JSON after a byte order mark', () => {
    expect(parseAcceptedFile(`\ufeff\n${buildJson({})}`).format).toBe('journal');
  });

  it('converts a timestamp with an offset to UTC', () => {
    const json = buildJson({
      entries: [{ ...fixture.entries[0], createdAt: '2026-12-31T23:30:00-06:00' }],
    });

    expect(parseAcceptedFile(json).entries[0]?.createdAt).toBe('2027-01-01T05:30:00.000Z');
  });

  it('skips only an invalid entry, with its cause', () => {
    const json = buildJson({
      entries: [...fixture.entries, { ...fixture.entries[0], mood: 11 }, null],
    });

    expect(parseImportFile(json)).toMatchObject({
      entries: fixture.entries,
      skippedRows: [
        { location: 'Entry 3', cause: 'Its mood isn’t a whole number from 1 to 10.' },
        { location: 'Entry 4', cause: 'It couldn’t be read.' },
      ],
    });
  });

  it.each([
    ['Its Bible reference couldn’t be found.', { ref: { book: 'Hezekiah' } }],
    ['Its note is missing or too long.', { note: 'a'.repeat(1001) }],
  ])('skips a saved verse with the cause "%s"', (cause, overrides) => {
    const json = buildJson({ savedVerses: [{ ...fixture.savedVerses[0], ...overrides }] });

    expect(parseAcceptedFile(json).skippedRows).toEqual([{ location: 'Saved verse 1', cause }]);
  });

  it('accepts 50,000 rows', { timeout: 30_000 }, () => {
    expect(parseAcceptedFile(buildLongCsv(50_000)).entries).toHaveLength(50_000);
  });

  it.each([
    ['an empty file', ' \n', 'is empty'],
    ['another kind of CSV', 'name,amount\nTea,3', 'doesn’t have Daylio’s'],
    ['another app’s JSON', '{"entries":[]}', 'wasn’t exported from Faith Mood Journal'],
    ['truncated JSON', buildJson({}).slice(0, -20), 'is incomplete'],
    ['JSON without entries', buildJson({ entries: null }), 'is incomplete'],
    ['a newer format', buildJson({ formatVersion: 2 }), 'Update the app'],
    ['50,001 rows', buildLongCsv(50_001), 'more than 50,000 entries'],
    ['50,001 entries', buildJson({ entries: Array(50_001).fill({}) }), 'more than 50,000 entries'],
    ['a text over 50 MB', 'a'.repeat(50 * 1024 * 1024 + 1), 'larger than 50 MB'],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(parseImportFile(text)).toEqual({
      isRefused: true,
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describe('checkImportFileSize', () => {
  it('accepts exactly 50 MB', () => {
    expect(checkImportFileSize(50 * 1024 * 1024)).toBeNull();
  });
});
