import { randomUUID } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { buildEntry } from '@faith-journal/domain/test/build-entry';

export { buildSavedVerse } from '@faith-journal/domain/test/build-saved-verse';

export const RECOMMENDATIONS = ['PSA 23:1', 'JHN 14:27', 'MAT 11:28-30'].map((refKey) => ({
  ref: parseRefKey(refKey),
  reason: 'Rest for a heavy day',
}));

export const UNUSUAL_TEXTS = [
  ['emoji', '🙏🏽 👨‍👩‍👧'],
  ['right-to-left script', 'יְהוָה רֹעִי الرب راعي'],
  ['quotes', `"double" 'single' “curly” \\ backslash`],
  ['HTML', '<script>alert(1)</script> &amp;'],
  ['SQL', "'); drop table entries; --"],
  ['a NUL', 'before\u0000after'],
  ['a lone surrogate', 'before\ud83dafter'],
];

export function buildPendingEntry(overrides: Partial<Entry> = {}) {
  return buildEntry({ isModelEligible: true, recState: 'pending', ...overrides });
}

/** Returns the next version of an entry or a saved verse. */
export function buildEdit<Version extends { writeIds: string[] }>(
  record: Version,
  changes: Partial<Version> = {},
): Version {
  return { ...record, ...changes, writeIds: [...record.writeIds, randomUUID()] };
}

export function buildEntryTombstone({ id, writeIds }: Entry) {
  return buildEdit({ id, writeIds, isDeleted: true as const });
}
