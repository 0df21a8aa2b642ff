import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import {
  MAX_BATCH_RECORD_COUNT,
  MAX_REQUEST_BODY_BYTES,
} from '@faith-journal/domain/sync/api-limits';
import { isRejection } from './api-failure';
import type { SyncContext } from './sync-context';

const ENVELOPE_BYTES = 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Records with one first write ID. A response replaces them all, so they share a request. */
export type RecordGroup = EntryRecord[];

export function splitIntoBatches(groups: Iterable<RecordGroup>): RecordGroup[][] {
  const batches: RecordGroup[][] = [];
  let batch: RecordGroup[] = [];
  let recordCount = 0;
  let byteCount = 0;
  for (const group of groups) {
    const groupByteCount = JSON.stringify(group).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    const exceedsLimit =
      recordCount + group.length > MAX_BATCH_RECORD_COUNT ||
      byteCount + groupByteCount > MAX_REQUEST_BODY_BYTES - ENVELOPE_BYTES;
    if (exceedsLimit || batches.length === 0) {
      batch = [];
      batches.push(batch);
      recordCount = 0;
      byteCount = 0;
    }
    batch.push(group);
    recordCount += group.length;
    byteCount += groupByteCount;
  }
  return batches;
}

/** Bisects a rejected batch. The offending group moves to the queue, which records the reason. */
async function isolateRejectedGroup(
  context: SyncContext,
  syncEpoch: string,
  batch: RecordGroup[],
): Promise<void> {
  if (batch.length > 1) {
    const middleIndex = Math.floor(batch.length / 2);
    await pushBatch(context, syncEpoch, batch.slice(0, middleIndex));
    await pushBatch(context, syncEpoch, batch.slice(middleIndex));
    return;
  }
  const { queue } = context.storage.entries;
  for (const record of batch.flat()) {
    queue.setRecord(record.id, queue.getRecord(record.id) ?? record);
  }
}

export async function pushBatch(
  context: SyncContext,
  syncEpoch: string,
  batch: RecordGroup[],
): Promise<void> {
  const { api, storage, notifyChange } = context;
  const records = batch.flat();
  try {
    const { records: rows } = await api.entries.createMany.mutate({ syncEpoch, records });
    for (const row of rows) storage.entries.storeConfirmedRecord(row);
    const rowIds = new Set(rows.map((row) => row.id));
    for (const { id } of records) {
      if (!rowIds.has(id)) storage.entries.removeConfirmedRecord(id);
    }
  } catch (error) {
    if (!isRejection(error)) throw error;
    await isolateRejectedGroup(context, syncEpoch, batch);
  }
  notifyChange();
}

/** Resolves false when no imported entry is queued. */
export async function pushImportBatch(context: SyncContext, syncEpoch: string): Promise<boolean> {
  const { importQueue } = context.storage.entries;
  const keys = importQueue.listKeys().slice(0, MAX_BATCH_RECORD_COUNT);
  const records = keys.flatMap((key) => importQueue.getRecord(key) ?? []);
  const [batch] = splitIntoBatches(records.map((record) => [record]));
  if (batch) await pushBatch(context, syncEpoch, batch);
  return keys.length > 0;
}
