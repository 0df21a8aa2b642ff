import { formatRefKey, parseRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { SavedVerseSchema, type SavedVerseRecord } from '@faith-journal/domain/verses/saved-verse';
import { and, between, eq, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { decryptJson, encryptJson } from '../database/encryption';
import { savedVerses } from '../database/schema';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import type { VersionRange } from './sync-state';

const ContentSchema = v.pick(SavedVerseSchema, ['note', 'savedAt']);

async function selectRecords(
  { connection, user, dataKey }: UserTransaction,
  filter: SQL,
): Promise<SavedVerseRecord[]> {
  const rows = await connection
    .select()
    .from(savedVerses)
    .where(and(eq(savedVerses.userId, user.id), filter));
  return rows.map(({ refKey, writeIds, encryptedContent }) => {
    const ref = parseRefKey(refKey);
    if (!encryptedContent) return { ref, writeIds, isDeleted: true };
    return { ref, writeIds, ...decryptJson(dataKey, encryptedContent, ContentSchema) };
  });
}

export async function findSavedVerseRecord(
  transaction: UserTransaction,
  ref: VerseRef,
): Promise<SavedVerseRecord | undefined> {
  const [record] = await selectRecords(transaction, eq(savedVerses.refKey, formatRefKey(ref)));
  return record;
}

export function listChangedSavedVerses(
  transaction: UserTransaction,
  { firstVersion, lastVersion }: VersionRange,
): Promise<SavedVerseRecord[]> {
  return selectRecords(transaction, between(savedVerses.syncVersion, firstVersion, lastVersion));
}

export async function upsertSavedVerseRecord(
  { connection, user, dataKey, allocateSyncVersion }: WriteTransaction,
  record: SavedVerseRecord,
): Promise<void> {
  const { ref, writeIds, ...content } = record;
  const columns = {
    writeIds,
    syncVersion: allocateSyncVersion(),
    encryptedContent: isTombstone(record) ? null : encryptJson(dataKey, content),
  };
  await connection
    .insert(savedVerses)
    .values({ userId: user.id, refKey: formatRefKey(ref), ...columns })
    .onConflictDoUpdate({ target: [savedVerses.userId, savedVerses.refKey], set: columns });
}
