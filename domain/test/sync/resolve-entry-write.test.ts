import { describe, expect, it } from 'vitest';
import { parseRefKey } from '../../src/bible/verse-ref';
import { resolveEntryWrite } from '../../src/sync/resolve-entry-write';
import { buildEntry } from '../build-entry';

const buildVersion = (writeIds, overrides = {}) => buildEntry({ id: 'a', writeIds, ...overrides });
const buildTombstone = (writeIds) => ({ id: 'a', writeIds, isDeleted: true });

describe('resolveEntryWrite', () => {
  it('stores a first write unchanged', () => {
    const write = buildVersion(['a']);

    expect(resolveEntryWrite([], write)).toEqual(write);
  });

  it.each([
    ['the same version', buildVersion(['a', 'b'])],
    ['a later version', buildVersion(['a', 'b', 'c'])],
    ['a later tombstone', buildTombstone(['a', 'b', 'c'])],
  ])('returns null when the row is %s', (_description, row) => {
    expect(resolveEntryWrite([row], buildVersion(['a', 'b']))).toBeNull();
  });

  it.each([
    ['an edit', buildVersion(['a', 'b'], { text: 'Edited' })],
    ['a deletion', buildTombstone(['a', 'b'])],
  ])('replaces the row that %s descends from', (_description, write) => {
    expect(resolveEntryWrite([buildVersion(['a'])], write)).toEqual(write);
  });

  it.each([
    ['an edit concurrent with an edit', buildVersion(['a', 'b']), buildVersion(['a', 'c'])],
    ['an edit concurrent with a deletion', buildTombstone(['a', 'b']), buildVersion(['a', 'c'])],
    ['a deletion concurrent with an edit', buildVersion(['a', 'b']), buildTombstone(['a', 'c'])],
  ])('stores %s under its last write ID', (_description, row, write) => {
    expect(resolveEntryWrite([row], write)).toEqual({ ...write, id: 'c' });
  });

  it('replaces the conflict copy when the device does not know its ID yet', () => {
    const rows = [buildVersion(['a', 'b']), buildVersion(['a', 'c'], { id: 'c' })];

    expect(resolveEntryWrite(rows, buildVersion(['a', 'c', 'd']))).toMatchObject({ id: 'c' });
  });
});

describe('resolveEntryWrite after the recommendation job', () => {
  const recommendations = [{ ref: parseRefKey('PHP 4:6-7'), reason: 'Peace in worry' }];
  const answeredRow = buildVersion(['a'], { isModelEligible: true, recommendations });
  const buildPendingWrite = (overrides = {}) =>
    buildVersion(['a', 'b'], { isModelEligible: true, recState: 'pending', ...overrides });

  it('keeps the verses when only the date changes', () => {
    const record = resolveEntryWrite([answeredRow], buildPendingWrite({ localDate: '2027-01-01' }));

    expect(record).toMatchObject({ localDate: '2027-01-01', recState: 'ready', recommendations });
  });

  it.each([{ mood: 9 }, { tags: ['sad'] }, { text: 'Edited' }])(
    'discards the verses after the change %o',
    (change) => {
      const record = resolveEntryWrite([answeredRow], buildPendingWrite(change));

      expect(record).toMatchObject({ recState: 'pending', recommendations: [] });
    },
  );

  it.each([{ isModelEligible: false }, { recState: 'failed' }])(
    'accepts the pending state when the row has %o',
    (rowFields) => {
      const record = resolveEntryWrite([{ ...answeredRow, ...rowFields }], buildPendingWrite());

      expect(record).toMatchObject({ recState: 'pending' });
    },
  );
});
