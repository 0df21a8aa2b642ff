import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { compareEntries } from '../../src/entries/compare-entries';
import { EntrySchema } from '../../src/entries/entry';
import { createImportedEntry } from '../../src/import/imported-records';
import { buildDaylioCsv, runImport } from './run-import';

const LONG_NOTE = 'Grace upon grace. '.repeat(600).trim();

describe('the import preview', () => {
  it('has the date range of the entries', () => {
    const csv = buildDaylioCsv(
      { full_date: '2024-03-04' },
      { full_date: '2025-01-01' },
      { full_date: '2019-07-20' },
    );

    expect(runImport(csv).plan.dateRange).toEqual({
      startDate: '2019-07-20',
      endDate: '2025-01-01',
    });
  });

  it('lists each unknown mood name once, most frequent first', () => {
    const csv = buildDaylioCsv(
      { mood: 'blessed' },
      { mood: 'Weary' },
      { mood: 'weary ' },
      { mood: 'rad' },
    );

    expect(runImport(csv).plan.unknownMoods).toEqual([
      { name: 'weary', entryCount: 2 },
      { name: 'blessed', entryCount: 1 },
    ]);
  });

  it('counts the entries that continue a long note', () => {
    expect(runImport(buildDaylioCsv({ note: LONG_NOTE })).plan.continuationCount).toBe(2);
  });
});

describe('imported entries', () => {
  it('are valid records', () => {
    const { entries } = runImport(buildDaylioCsv({ mood: 'weary' }, { note: LONG_NOTE }));

    expect(v.parse(v.array(EntrySchema), entries)).toStrictEqual(entries);
  });

  it('take the mood that the user chose for a name', () => {
    const { entries } = runImport(buildDaylioCsv({ mood: 'weary' }), { customMood: 2 });

    expect(entries[0]?.mood).toBe(2);
  });

  it('cannot be created while a mood name is unmapped', () => {
    const { plan } = runImport(buildDaylioCsv({ mood: 'weary' }));
    const options = { moodsByName: new Map(), timeZone: 'UTC', createUuid: randomUUID };

    expect(() => plan.entries.map((entry) => createImportedEntry(entry, options))).toThrow(
      'moodsByName must have every name',
    );
  });

  it('are created at the row’s time in the current zone', () => {
    const { entries } = runImport(buildDaylioCsv({ time: '20:15' }), { timeZone: 'Asia/Tokyo' });

    expect(entries[0]?.createdAt).toBe('2024-03-04T11:15:00.000Z');
  });

  it('hold a long note whole, in chronological order', () => {
    const { entries } = runImport(buildDaylioCsv({ note: LONG_NOTE }));

    const texts = entries.sort(compareEntries).map((entry) => entry.text);

    expect(texts.join('')).toBe(LONG_NOTE);
  });

  it('have the tags of a long note only once', () => {
    const { entries } = runImport(buildDaylioCsv({ note: LONG_NOTE, activities: 'tired' }));

    expect(entries.map((entry) => entry.tags)).toEqual([['tired'], [], []]);
  });
});

describe('duplicates', () => {
  it.each([{}, { timeZone: 'Asia/Tokyo' }, { customMood: 9 }])(
    'leave nothing to add in a second import with %o',
    (options) => {
      const csv = buildDaylioCsv({}, {}, { mood: 'weary' }, { note: LONG_NOTE });
      const { entries } = runImport(csv);

      const { plan } = runImport(csv, { entries, ...options });

      expect(plan).toMatchObject({
        entries: [],
        duplicateCount: 6,
        unknownMoods: [],
        dateRange: null,
      });
    },
  );

  it('within one file are all imported', () => {
    expect(runImport(buildDaylioCsv({}, {})).entries).toHaveLength(2);
  });

  it.each([
    ['an identical row', {}, { mood: 7 }],
    ['another default mood', { mood: 'bad' }, { mood: 3 }],
    ['a custom mood', { mood: 'weary' }, { mood: 4 }],
    ['another note', { note: 'More' }, { text: 'More' }],
    ['another tag', { activities: 'sad' }, { tags: ['sad'] }],
  ])('do not include %s in the minute of an existing entry', (_, row, expected) => {
    const { entries } = runImport(buildDaylioCsv({}));

    expect(runImport(buildDaylioCsv(row, {}), { entries }).entries).toMatchObject([expected]);
  });
});
