import { adoptEpoch } from './adopt-epoch';
import { classifyError } from './api-failure';
import { pullPage, pullRecentEntries } from './pull-changes';
import { pushImportBatch } from './push-batch';
import { pushQueue } from './push-queue';
import type { SyncContext } from './sync-context';

/**
 * Pushes the queue, pulls one page and, after the last page, uploads one import batch. A new
 * check-in thus never waits for a whole download or import. Resolves true when work remains.
 */
export async function runSyncCycle(context: SyncContext): Promise<boolean> {
  const { storage } = context;
  const syncCursor = storage.syncCursor.getValue() ?? (await adoptEpoch(context));
  const { syncEpoch, isFirstDownloadComplete } = syncCursor;
  if (!isFirstDownloadComplete && storage.entries.confirmed.countRecords() === 0) {
    await pullRecentEntries(context);
  }
  try {
    await pushQueue(context, syncEpoch);
    return (await pullPage(context, syncCursor)) || (await pushImportBatch(context, syncEpoch));
  } catch (error) {
    if (classifyError(error) !== 'epochMismatch') throw error;
    await adoptEpoch(context);
    return true;
  }
}
