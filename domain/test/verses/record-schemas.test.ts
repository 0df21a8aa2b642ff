import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { parseRefKey } from '../../src/bible/verse-ref';
import { DailyVerseSchema } from '../../src/verses/daily-verse';
import { GeneratedTextSchema } from '../../src/verses/generated-text';
import { SavedVerseRecordSchema } from '../../src/verses/saved-verse';

const ref = parseRefKey('PSA 23:1');
const pendingJob = { localDate: '2027-01-09', state: 'pending', settingIndex: 14 };

describe('SavedVerseRecordSchema', () => {
  const writeIds = [randomUUID()];
  const savedVerse = { ref, writeIds, note: 'a'.repeat(2000), savedAt: '2027-01-09T15:00:00.000Z' };

  it('accepts a note over the editing limit, as a conflict produces', () => {
    expect(v.is(SavedVerseRecordSchema, savedVerse)).toBe(true);
  });

  it('strips the note from a tombstone', () => {
    const record = v.parse(SavedVerseRecordSchema, { ...savedVerse, isDeleted: true });

    expect(record).toEqual({ ref, writeIds, isDeleted: true });
  });
});

describe('DailyVerseSchema', () => {
  const dailyVerse = { ...pendingJob, ref: null, moodContext: null };

  it('accepts a pending verse without a reference', () => {
    expect(v.is(DailyVerseSchema, dailyVerse)).toBe(true);
  });

  it('rejects settingIndex 15', () => {
    expect(v.is(DailyVerseSchema, { ...dailyVerse, settingIndex: 15 })).toBe(false);
  });
});

describe('GeneratedTextSchema', () => {
  it.each([
    ['prayer', true],
    ['sermon', false],
  ])('validates kind %s as %s', (kind, expected) => {
    expect(v.is(GeneratedTextSchema, { ...pendingJob, ref, kind, text: null })).toBe(expected);
  });
});
