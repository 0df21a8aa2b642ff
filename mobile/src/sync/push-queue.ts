import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { includesAllWriteIds } from '@faith-journal/domain/sync/write-ids';
import type { Settings } from '@faith-journal/domain/users/user';
import type { SavedVerseRecord } from '@faith-journal/domain/verses/saved-verse';
import type { Table } from '../storage/table';
import type { ApiClient } from './api-client';
import { isRejection } from './api-failure';
import type { SyncContext } from './sync-context';

/**
 * This request has no epoch, so a restored server can answer with older values of the other fields,
 * such as a consent that was since withdrawn. Only a pull updates those.
 */
async function pushSetting(
  { api, storage }: SyncContext,
  setting: Partial<Settings>,
): Promise<void> {
  const serverUser = await api.users.updateSettings.mutate(setting);
  storage.user.setValue({ ...(storage.user.getValue() ?? serverUser), ...setting });
}

function sendEntryRecord(
  api: ApiClient,
  syncEpoch: string,
  record: EntryRecord,
): Promise<{ records: EntryRecord[] }> {
  if (isTombstone(record)) return api.entries.remove.mutate({ syncEpoch, tombstone: record });
  const procedure = record.writeIds.length === 1 ? api.entries.create : api.entries.update;
  return procedure.mutate({ syncEpoch, entry: record });
}

async function pushEntryRecord(
  { api, storage, syncState }: SyncContext,
  syncEpoch: string,
  record: EntryRecord,
): Promise<void> {
  const { records: rows } = await sendEntryRecord(api, syncEpoch, record);
  for (const row of rows) storage.entries.storeConfirmedRecord(row);

  const matchingIds = rows
    .filter((row) => includesAllWriteIds(row.writeIds, record.writeIds))
    .map((row) => row.id);
  const [nextId] = matchingIds;
  const isLatestWrite = storage.entries.queue.getRecord(record.id) === record;
  if (isLatestWrite && nextId && !matchingIds.includes(record.id)) {
    syncState.entryIdChanges.push({ previousId: record.id, nextId });
  }
}

export async function pushSavedVerse(
  { api, storage }: SyncContext,
  syncEpoch: string,
  record: SavedVerseRecord,
): Promise<void> {
  const response = await api.saved.toggle.mutate({ syncEpoch, record });
  storage.savedVerses.setRecord(formatRefKey(record.ref), response.record);
}

/** Resolves false when queue has nothing to send. pushRecord stores the server's response. */
async function pushNextRecord<Value extends object>(
  { syncState, notifyChange }: SyncContext,
  queue: Table<Value>,
  pushRecord: (record: Value) => Promise<unknown>,
): Promise<boolean> {
  for (const key of queue.listKeys()) {
    const record = queue.getRecord(key);
    if (!record || syncState.rejectionReasons.has(record)) continue;
    try {
      await pushRecord(record);
      if (queue.getRecord(key) === record) queue.removeRecord(key);
    } catch (error) {
      if (!isRejection(error)) throw error;
      syncState.rejectionReasons.set(record, error.message);
    }
    notifyChange();
    return true;
  }
  return false;
}

/** Checks settings before every request, so that a consent answer precedes the entry it covers. */
export async function pushQueue(context: SyncContext, syncEpoch: string): Promise<void> {
  const { api, storage } = context;
  let hasPushed = true;
  while (hasPushed) {
    hasPushed =
      (await pushNextRecord(context, storage.settingQueue, (setting) =>
        pushSetting(context, setting),
      )) ||
      (await pushNextRecord(context, storage.entries.queue, (record) =>
        pushEntryRecord(context, syncEpoch, record),
      )) ||
      (await pushNextRecord(context, storage.savedVerseQueue, (record) =>
        pushSavedVerse(context, syncEpoch, record),
      )) ||
      (await pushNextRecord(context, storage.pushDeviceQueue, (pushDevice) =>
        api.pushDevices.update.mutate(pushDevice),
      ));
  }
}
