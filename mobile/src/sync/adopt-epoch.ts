import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { includesAllWriteIds } from '@faith-journal/domain/sync/write-ids';
import type { JobState } from '@faith-journal/domain/verses/job-state';
import type { SyncCursor } from '../storage/account-storage';
import type { Table } from '../storage/table';
import { pushBatch, splitIntoBatches, type RecordGroup } from './push-batch';
import { pushSavedVerse } from './push-queue';
import type { SyncContext } from './sync-context';

async function resendEntries(context: SyncContext, syncEpoch: string): Promise<void> {
  const groupsByFirstWriteId = new Map<string | undefined, RecordGroup>();
  for (const record of context.storage.entries.confirmed.listRecords()) {
    const [firstWriteId] = record.writeIds;
    const group = groupsByFirstWriteId.get(firstWriteId) ?? [];
    groupsByFirstWriteId.set(firstWriteId, [...group, record]);
  }
  for (const batch of splitIntoBatches(groupsByFirstWriteId.values())) {
    await pushBatch(context, syncEpoch, batch);
  }
}

/**
 * Each saved verse takes one request, so a large collection reaches the rate limit. The queue
 * keeps the progress; only a verse whose queue key is taken is sent directly.
 */
async function resendSavedVerses(context: SyncContext, syncEpoch: string): Promise<void> {
  const { savedVerses, savedVerseQueue } = context.storage;
  for (const record of savedVerses.listRecords()) {
    const refKey = formatRefKey(record.ref);
    const queuedRecord = savedVerseQueue.getRecord(refKey);
    if (!queuedRecord) savedVerseQueue.setRecord(refKey, record);
    else if (!includesAllWriteIds(queuedRecord.writeIds, record.writeIds)) {
      await pushSavedVerse(context, syncEpoch, record);
    }
  }
}

/** The restored server may lack these rows, and would then never finish them. */
function removeUnfinishedRows<Row extends { state: JobState }>(table: Table<Row>): void {
  for (const key of table.listKeys()) {
    if (table.getRecord(key)?.state !== 'ready') table.removeRecord(key);
  }
}

/**
 * Uploads what a restored server may lack, then stores its epoch with cursor 0. A new phone has
 * nothing to upload. The epoch is written last, so an interrupted call is repeated.
 */
export async function adoptEpoch(context: SyncContext): Promise<SyncCursor> {
  const { api, storage } = context;
  const { syncEpoch } = await api.sync.getEpoch.query();
  const previousCursor = storage.syncCursor.getValue();
  if (previousCursor && storage.user.getValue()?.aiConsent === 'declined') {
    // A backup can predate the withdrawal of consent.
    await api.users.updateSettings.mutate({ aiConsent: 'declined' });
  }
  await resendEntries(context, syncEpoch);
  await resendSavedVerses(context, syncEpoch);
  removeUnfinishedRows(storage.dailyVerses);
  removeUnfinishedRows(storage.generatedTexts);

  const isFirstDownloadComplete = previousCursor?.isFirstDownloadComplete ?? false;
  const syncCursor = { syncEpoch, cursor: 0, isFirstDownloadComplete };
  storage.syncCursor.setValue(syncCursor);
  return syncCursor;
}
