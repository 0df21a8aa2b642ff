import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { and, eq, sql } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { encryptJson } from '../database/encryption';
import { memoize } from '../database/memoize';
import { entries, recommendations } from '../database/schema';
import type { WriteTransaction } from '../database/user-transaction';

type MutableColumns = Omit<typeof entries.$inferSelect, 'userId' | 'id' | 'firstWriteId'>;

const getInsertStatement = memoize((connection: Connection) =>
  connection
    .insert(entries)
    .values({
      userId: sql.placeholder('userId'),
      id: sql.placeholder('id'),
      firstWriteId: sql.placeholder('firstWriteId'),
      writeIds: sql.placeholder('writeIds'),
      syncVersion: sql.placeholder('syncVersion'),
      localDate: sql.placeholder('localDate'),
      createdAt: sql.placeholder('createdAt'),
      encryptedContent: sql.placeholder('encryptedContent'),
    })
    .onConflictDoNothing()
    .prepare('insert_entry'),
);

function buildColumns(transaction: WriteTransaction, record: EntryRecord): MutableColumns {
  const syncColumns = { writeIds: record.writeIds, syncVersion: transaction.allocateSyncVersion() };
  if (isTombstone(record)) {
    return { ...syncColumns, localDate: null, createdAt: null, encryptedContent: null };
  }
  const { id, writeIds, recommendations, ...content } = record;
  return {
    ...syncColumns,
    localDate: content.localDate,
    createdAt: content.createdAt,
    encryptedContent: encryptJson(transaction.dataKey, content),
  };
}

async function insertRecommendations(
  { connection, user, dataKey }: WriteTransaction,
  records: readonly EntryRecord[],
): Promise<void> {
  const rows = records.flatMap((record) => {
    if (isTombstone(record) || record.recommendations.length === 0) return [];
    const encryptedItems = encryptJson(dataKey, record.recommendations);
    return { userId: user.id, entryId: record.id, encryptedItems };
  });
  if (rows.length > 0) await connection.insert(recommendations).values(rows);
}

/** Returns false when the user already has a row with one of the IDs. The caller must roll back. */
export async function insertEntryRecords(
  transaction: WriteTransaction,
  records: readonly EntryRecord[],
): Promise<boolean> {
  const statement = getInsertStatement(transaction.connection);
  const rows = records.map((record) => ({
    userId: transaction.user.id,
    id: record.id,
    firstWriteId: record.writeIds[0],
    ...buildColumns(transaction, record),
  }));
  const results = await Promise.all(rows.map((row) => statement.execute(row)));
  if (results.some(({ rowCount }) => rowCount === 0)) return false;
  await insertRecommendations(transaction, records);
  return true;
}

/** Replaces the row with record.id, and its recommendations, under a new sync version. */
export async function updateEntryRecord(
  transaction: WriteTransaction,
  record: EntryRecord,
): Promise<void> {
  const { connection, user } = transaction;
  await Promise.all([
    connection
      .update(entries)
      .set(buildColumns(transaction, record))
      .where(and(eq(entries.userId, user.id), eq(entries.id, record.id))),
    connection
      .delete(recommendations)
      .where(and(eq(recommendations.userId, user.id), eq(recommendations.entryId, record.id))),
  ]);
  await insertRecommendations(transaction, [record]);
}
