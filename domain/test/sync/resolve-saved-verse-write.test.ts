import { describe, expect, it } from 'vitest';
import { parseRefKey } from '../../src/bible/verse-ref';
import { isNoteWithinLimit, joinNotes } from '../../src/sync/joined-note';
import { resolveSavedVerseWrite } from '../../src/sync/resolve-saved-verse-write';

const ref = parseRefKey('PSA 23:1');
const savedAt = '2027-01-09T15:00:00.000Z';
const buildVersion = (writeIds, note = 'Note') => ({ ref, writeIds, note, savedAt });
const buildTombstone = (writeIds) => ({ ref, writeIds, isDeleted: true });

describe('resolveSavedVerseWrite', () => {
  it.each([
    ['no row', undefined],
    ['an earlier version', buildVersion(['a'])],
  ])('stores the write over %s', (_description, row) => {
    const write = buildVersion(['a', 'b'], 'Edited');

    expect(resolveSavedVerseWrite(row, write)).toBe(write);
  });

  it('returns the row for a write that it already includes', () => {
    const row = buildTombstone(['a', 'b']);

    expect(resolveSavedVerseWrite(row, buildVersion(['a']))).toBe(row);
  });

  it('joins concurrent edits', () => {
    const row = buildVersion(['a', 'b'], 'First');

    const record = resolveSavedVerseWrite(row, buildVersion(['a', 'c'], 'Second'));

    expect(record).toEqual(buildVersion(['a', 'b', 'c'], 'First\n\n· · ·\n\nSecond'));
  });

  it.each([
    ['before', buildTombstone(['a', 'b']), buildVersion(['a', 'c'])],
    ['after', buildVersion(['a', 'b']), buildTombstone(['a', 'c'])],
  ])('keeps an edit when a concurrent deletion arrives %s it', (_order, row, write) => {
    expect(resolveSavedVerseWrite(row, write)).toEqual(buildVersion(['a', 'b', 'c']));
  });
});

describe('joinNotes', () => {
  it.each([
    [null, null, null],
    ['Rest', null, 'Rest'],
    [null, 'Rest', 'Rest'],
    ['Rest', 'Rest', 'Rest'],
    ['Rest', 'Rest here', 'Rest here'],
  ])('adds no separator between %o and %o', (first, second, expectedNote) => {
    expect(joinNotes(first, second)).toBe(expectedNote);
  });
});

describe('isNoteWithinLimit', () => {
  it('rejects a note of 1,001 characters', () => {
    expect(isNoteWithinLimit('a'.repeat(1001))).toBe(false);
  });

  it('accepts two joined notes of 1,000 characters each', () => {
    expect(isNoteWithinLimit(joinNotes('a'.repeat(1000), '🙏'.repeat(1000)))).toBe(true);
  });
});
