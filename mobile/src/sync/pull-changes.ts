import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { shallow } from 'zustand/vanilla/shallow';
import type { SyncCursor } from '../storage/account-storage';
import { storeGeneratedText } from '../storage/generated-text-storage';
import type { SyncContext } from './sync-context';

/** Half the server's limit, so that a page of long entries arrives within the request timeout. */
const PAGE_ROW_COUNT = 250;
const RECENT_ENTRY_COUNT = 50;

/** Pages arrive oldest first, so a new phone gets the entries for Home separately. */
export async function pullRecentEntries({
  api,
  storage,
  notifyChange,
}: SyncContext): Promise<void> {
  const entries = await api.entries.recent.query({ limit: RECENT_ENTRY_COUNT });
  for (const entry of entries) storage.entries.storeConfirmedRecord(entry);
  notifyChange();
}

/** Stores the page after syncCursor. Resolves true when more pages remain. */
export async function pullPage(context: SyncContext, syncCursor: SyncCursor): Promise<boolean> {
  const { api, storage, syncState, notifyChange } = context;
  const { syncEpoch, cursor } = syncCursor;
  const page = await api.sync.pullChanges.query({ syncEpoch, cursor, limit: PAGE_ROW_COUNT });
  const { user, entries, savedVerses, dailyVerses, generatedTexts, remainingCount } = page;
  const nextCursor = {
    syncEpoch,
    cursor: page.cursor,
    isFirstDownloadComplete: syncCursor.isFirstDownloadComplete || remainingCount === 0,
  };
  if (shallow(nextCursor, syncCursor) && shallow(user, storage.user.getValue())) return false;

  storage.user.setValue(user);
  for (const row of entries) storage.entries.storeConfirmedRecord(row);
  for (const row of savedVerses) storage.savedVerses.setRecord(formatRefKey(row.ref), row);
  for (const row of dailyVerses) storage.dailyVerses.setRecord(row.localDate, row);
  for (const row of generatedTexts) storeGeneratedText(storage, row);

  // Finding an unreadable value resets the cursor, and this page must not undo that.
  const wasCursorReset = storage.syncCursor.getValue() !== syncCursor;
  if (!wasCursorReset) storage.syncCursor.setValue(nextCursor);

  syncState.pulledRowCount +=
    entries.length + savedVerses.length + dailyVerses.length + generatedTexts.length;
  syncState.remainingRowCount = remainingCount;
  notifyChange();
  return wasCursorReset || remainingCount > 0;
}
