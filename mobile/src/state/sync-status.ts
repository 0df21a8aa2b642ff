import { isConflictCopy, type Entry } from '@faith-journal/domain/entries/entry';
import type { ApiFailure } from '../sync/api-failure';
import type { Account } from './account';
import { hasNoteDraft } from './note-drafts';

export interface SyncStatus {
  /** True while records are uploading or the first download runs. Polling does not set it. */
  isSyncing: boolean;
  /** Why the last sync failed, such as `offline`. A retry is already scheduled. */
  failure: ApiFailure | null;
  /** Entries, saved verses and settings that wait for upload. Excludes rejected ones. */
  queuedCount: number;
  rejectedCount: number;
  /** From 0 to 1, or null once this phone has the whole journal. */
  downloadProgress: number | null;
}

export interface EntryStatus {
  isQueued: boolean;
  rejectionReason: string | null;
  isConflictCopy: boolean;
  hasDraft: boolean;
}

export function getRejectionReason(
  account: Account,
  queuedRecord: object | undefined,
): string | null {
  return (queuedRecord && account.syncState.rejectionReasons.get(queuedRecord)) ?? null;
}

export function isFirstDownloadComplete({ storage }: Account): boolean {
  return storage.syncCursor.getValue()?.isFirstDownloadComplete ?? false;
}

export function getSyncStatus(account: Account): SyncStatus {
  const { entries, savedVerseQueue, settingQueue } = account.storage;
  const { failure, pulledRowCount, remainingRowCount, rejectionReasons } = account.syncState;
  const records = [...entries.queue.listRecords(), ...savedVerseQueue.listRecords()];
  const rejectedCount = records.filter((record) => rejectionReasons.has(record)).length;
  const settings = settingQueue.listRecords().filter((setting) => !rejectionReasons.has(setting));
  const queuedCount =
    records.length - rejectedCount + settings.length + entries.importQueue.countRecords();
  const downloadProgress = isFirstDownloadComplete(account)
    ? null
    : pulledRowCount / Math.max(pulledRowCount + remainingRowCount, 1);
  const isSyncing = failure === null && (queuedCount > 0 || downloadProgress !== null);
  return { isSyncing, failure, queuedCount, rejectedCount, downloadProgress };
}

export function getEntryStatus(account: Account, entry: Entry): EntryStatus {
  const { entries, drafts } = account.storage;
  const queuedRecord = entries.queue.getRecord(entry.id);
  return {
    isQueued: queuedRecord !== undefined || entries.importQueue.getKeyById(entry.id) !== undefined,
    rejectionReason: getRejectionReason(account, queuedRecord),
    isConflictCopy: isConflictCopy(entry),
    hasDraft: drafts.getRecord(entry.id) !== undefined,
  };
}

/** True when signing out would erase the only copy of something that the user wrote. */
export function hasUnsyncedData(account: Account): boolean {
  const { entries, savedVerseQueue, drafts, unreadableValues } = account.storage;
  const tables = [entries.queue, entries.importQueue, savedVerseQueue, drafts, unreadableValues];
  return tables.some((table) => table.countRecords() > 0) || hasNoteDraft(account);
}

/** Ignores the confirmed aiConsent, which is stale after a lost response or another phone's grant. */
export function hasUnsyncedAiWithdrawal({ storage }: Account): boolean {
  return storage.settingQueue.getRecord('aiConsent')?.aiConsent === 'declined';
}
