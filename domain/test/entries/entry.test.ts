import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { compareEntries } from '../../src/entries/compare-entries';
import { EMOTION_TAGS } from '../../src/entries/emotion-tags';
import { EntryRecordSchema, hasTextOrTags, isConflictCopy } from '../../src/entries/entry';
import { buildEntry } from '../build-entry';

const ref = { book: 'John', chapter: 3, verseStart: 16, verseEnd: null };

describe('EntryRecordSchema', () => {
  it('accepts an entry at every limit', () => {
    const entry = buildEntry({
      mood: 10,
      tags: EMOTION_TAGS.slice(0, 5),
      text: '🙏'.repeat(5000),
      recommendations: Array(3).fill({ ref, reason: 'a'.repeat(140) }),
    });

    expect(v.parse(EntryRecordSchema, entry)).toEqual(entry);
  });

  it('strips the content from a tombstone', () => {
    const entry = buildEntry();

    const record = v.parse(EntryRecordSchema, { ...entry, isDeleted: true });

    expect(record).toEqual({ id: entry.id, writeIds: entry.writeIds, isDeleted: true });
  });

  it.each([
    ['mood 0', { mood: 0 }, 'mood'],
    ['mood 11', { mood: 11 }, 'mood'],
    ['a fractional mood', { mood: 5.5 }, 'mood'],
    ['six tags', { tags: EMOTION_TAGS.slice(0, 6) }, 'tags'],
    ['a repeated tag', { tags: ['sad', 'sad'] }, 'tags'],
    ['an unknown tag', { tags: ['hungry'] }, 'tags.0'],
    ['5,001 characters', { text: 'a'.repeat(5001) }, 'text'],
    ['a nonexistent date', { localDate: '2027-02-29' }, 'localDate'],
    ['hour 24', { localTime: '24:00' }, 'localTime'],
    ['an instant with an offset', { createdAt: '2027-01-09T09:00:00-06:00' }, 'createdAt'],
    ['an uppercase ID', { id: 'AAAAAAAA-0000-4000-8000-000000000000' }, 'id'],
    ['empty writeIds', { writeIds: [] }, 'writeIds'],
    ['an unknown state', { recState: 'done' }, 'recState'],
    ['four verses', { recommendations: Array(4).fill({ ref, reason: '' }) }, 'recommendations'],
    [
      'a long reason',
      { recommendations: [{ ref, reason: 'a'.repeat(141) }] },
      'recommendations.0.reason',
    ],
  ])('names the invalid field for %s', (_, overrides, expectedPath) => {
    const { issues } = v.safeParse(EntryRecordSchema, { ...buildEntry(), ...overrides });

    expect(issues?.map((issue) => v.getDotPath(issue))).toEqual([expectedPath]);
  });
});

describe('hasTextOrTags', () => {
  it('is false for blank text without tags', () => {
    expect(hasTextOrTags({ mood: 5, tags: [], text: ' \n' })).toBe(false);
  });

  it('is true for a tag alone', () => {
    expect(hasTextOrTags({ mood: 5, tags: ['tired'], text: '' })).toBe(true);
  });

  it('is true for text alone', () => {
    expect(hasTextOrTags({ mood: 5, tags: [], text: 'Long day' })).toBe(true);
  });
});

describe('isConflictCopy', () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const writeIds = [firstId, secondId];

  it('is false for an edited entry', () => {
    expect(isConflictCopy(buildEntry({ id: firstId, writeIds }))).toBe(false);
  });

  it('is true for an entry stored under a later write ID', () => {
    expect(isConflictCopy(buildEntry({ id: secondId, writeIds }))).toBe(true);
  });
});

describe('compareEntries', () => {
  it('orders by localDate, then createdAt, then id', () => {
    const expected = [
      buildEntry({ id: 'd', localDate: '2027-01-08', createdAt: '2027-01-09T23:00:00.000Z' }),
      buildEntry({ id: 'c', createdAt: '2027-01-09T08:00:00.000Z' }),
      buildEntry({ id: 'a', createdAt: '2027-01-09T09:00:00.000Z' }),
      buildEntry({ id: 'b', createdAt: '2027-01-09T09:00:00.000Z' }),
    ];

    expect([...expected].reverse().sort(compareEntries)).toEqual(expected);
  });
});
