import type { Entry, EntryRecord } from '@faith-journal/domain/entries/entry';
import { resolveEntryWrite } from '@faith-journal/domain/sync/resolve-entry-write';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import { findEntry, listEntryRecords } from '../repositories/entries';
import { insertEntryRecords, updateEntryRecord } from '../repositories/entry-writes';
import { enqueueJobs } from '../repositories/job-queue';
import { ApiError } from './api-error';

/** The payload of this task is `{ userId, entryId }`. */
export const RECOMMEND_VERSES_TASK = 'recommendVerses';

function getFirstWriteId(record: EntryRecord): string {
  return record.writeIds[0] ?? record.id;
}

/** Returns the records after writes. An unchanged record is the same object as in storedRecords. */
function applyWrites(
  storedRecords: readonly EntryRecord[],
  writes: readonly EntryRecord[],
): EntryRecord[] {
  const records = [...storedRecords];
  for (const write of writes) {
    const rows = records.filter((row) => getFirstWriteId(row) === getFirstWriteId(write));
    const record = resolveEntryWrite(rows, write);
    if (!record) continue;
    const replacedRow = rows.find((row) => row.id === record.id);
    if (replacedRow) records[records.indexOf(replacedRow)] = record;
    else records.push(record);
  }
  return records;
}

/** Applies writes in order. Returns every row that shares a first write ID with one of them. */
export async function writeEntries(
  transaction: WriteTransaction,
  writes: readonly EntryRecord[],
): Promise<{ records: EntryRecord[] }> {
  const storedRecords = await listEntryRecords(transaction, writes.map(getFirstWriteId));
  const records = applyWrites(storedRecords, writes);
  const changedRecords = records.filter((record) => !storedRecords.includes(record));
  const hasStoredRow = (record: EntryRecord): boolean =>
    storedRecords.some(
      (row) => row.id === record.id && getFirstWriteId(row) === getFirstWriteId(record),
    );

  const newRecords = changedRecords.filter((record) => !hasStoredRow(record));
  if (!(await insertEntryRecords(transaction, newRecords))) {
    throw new ApiError('BAD_REQUEST', 'writeIds must not contain the ID of another entry');
  }
  for (const record of changedRecords.filter(hasStoredRow)) {
    await updateEntryRecord(transaction, record);
  }
  await enqueueRecommendationJobs(transaction, changedRecords);
  return { records };
}

function enqueueRecommendationJobs(
  { connection, user }: WriteTransaction,
  records: readonly EntryRecord[],
): Promise<void> {
  const payloads = records
    .filter(
      (record) => !isTombstone(record) && record.isModelEligible && record.recState === 'pending',
    )
    .map((record) => ({ userId: user.id, entryId: record.id }));
  return enqueueJobs(connection, RECOMMEND_VERSES_TASK, payloads);
}

export async function getEntry(transaction: UserTransaction, id: string): Promise<Entry> {
  const entry = await findEntry(transaction, id);
  if (!entry) throw new ApiError('NOT_FOUND', 'id names no entry of this user');
  return entry;
}

/** Makes a failed entry pending. An entry in another state is returned unchanged. */
export async function retryRecommendations(
  transaction: WriteTransaction,
  id: string,
): Promise<Entry> {
  const entry = await getEntry(transaction, id);
  if (entry.recState !== 'failed' || !entry.isModelEligible) return entry;

  const pendingEntry: Entry = { ...entry, recState: 'pending' };
  await updateEntryRecord(transaction, pendingEntry);
  await enqueueRecommendationJobs(transaction, [pendingEntry]);
  return pendingEntry;
}
