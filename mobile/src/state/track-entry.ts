import type { Entry } from '@faith-journal/domain/entries/entry';
import type { Account } from './account';

/**
 * Returns a getter for the entry that has entryId now. If the server later stores this device's
 * write as a conflict copy, the getter returns the copy, so a screen keeps showing the same text.
 */
export function trackEntry(
  { storage, syncState }: Account,
  entryId: string,
): () => Entry | undefined {
  const startIndex = syncState.entryIdChanges.length;
  return () => {
    let currentId = entryId;
    for (const { previousId, nextId } of syncState.entryIdChanges.slice(startIndex)) {
      if (previousId === currentId) currentId = nextId;
    }
    return storage.entries.getEntryById(currentId);
  };
}
