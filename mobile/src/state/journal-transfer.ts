import type { Entry } from '@faith-journal/domain/entries/entry';
import {
  createImportedEntry,
  createImportedVerse,
  type ImportOptions,
} from '@faith-journal/domain/import/imported-records';
import type { ImportPlan } from '@faith-journal/domain/import/plan-import';
import type { SavedVerse, SavedVerseRecord } from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';
import type { Account } from './account';
import { listEntries } from './entry-queries';
import { processInChunks } from './process-in-chunks';
import { publishWrite } from './publish-write';
import { listSavedVerseRecords, listSavedVerses, queueSavedVerse } from './saved-verses';
import { isFirstDownloadComplete } from './sync-status';

type ProgressListener = (processedCount: number, totalCount: number) => void;

export type ImportRecords = Pick<ImportPlan, 'entries' | 'savedVerses'>;

export interface Journal {
  /** Newest first, including unsynced entries. */
  entries: Entry[];
  savedVerses: SavedVerse[];
  /** Includes tombstones, which planImport needs. */
  savedVerseRecords: SavedVerseRecord[];
}

export async function readJournal(
  account: Account,
  onProgress?: ProgressListener,
): Promise<Journal> {
  const { entries } = account.storage;
  const index = entries.getIndex();
  let processedCount = 0;
  await processInChunks(index.entryKeys, account.stopSignal, (entryKeys) => {
    listEntries(index, entryKeys);
    processedCount += entryKeys.length;
    onProgress?.(processedCount, index.entryKeys.length);
  });
  // The chunks only fill the parse cache. A sync between two of them can change the index.
  const currentIndex = entries.getIndex();
  return {
    entries: listEntries(currentIndex, currentIndex.entryKeys),
    savedVerses: listSavedVerses(account),
    savedVerseRecords: listSavedVerseRecords(account),
  };
}

/** False while the server is known to hold records that this phone lacks. */
export function isJournalComplete(account: Account): boolean {
  const { entries, syncCursor } = account.storage;
  // An unreadable value or a restored backup resets the cursor.
  const isCursorReset = syncCursor.getValue()?.cursor === 0 && entries.confirmed.countRecords() > 0;
  const hasRemainingPages = account.syncState.remainingRowCount > 0;
  return isFirstDownloadComplete(account) && !isCursorReset && !hasRemainingPages;
}

/** Rejects a partial journal, which would give an incomplete export or a duplicated import. */
export async function readCompleteJournal(
  account: Account,
  onProgress?: ProgressListener,
): Promise<Journal> {
  const journal = await readJournal(account, onProgress);
  // Checked after reading, which is what detects an unreadable value.
  if (!isJournalComplete(account)) throw new Error('account has records that are not downloaded');
  return journal;
}

/**
 * Queues the plan's records and resolves those that failed validation. Rejects when a storage
 * write fails; the records stored until then are kept.
 */
export async function importJournal(
  account: Account,
  plan: ImportRecords,
  moodsByName: ImportOptions['moodsByName'],
  onProgress?: ProgressListener,
): Promise<ImportRecords> {
  const { ports, storage } = account;
  const { timeZone } = ports.deviceLocale.getLocaleSettings();
  const createUuid = (): string => ports.idGenerator.createUuid();
  let processedCount = 0;

  async function queueItems<Item>(items: Item[], queueItem: (item: Item) => void): Promise<Item[]> {
    const invalidItems: Item[] = [];
    await processInChunks(items, account.stopSignal, (chunk) => {
      for (const item of chunk) {
        try {
          queueItem(item);
        } catch (error) {
          if (!v.isValiError(error)) throw error;
          invalidItems.push(item);
        }
      }
      processedCount += chunk.length;
      onProgress?.(processedCount, plan.entries.length + plan.savedVerses.length);
    });
    return invalidItems;
  }

  try {
    const entries = await queueItems(plan.entries, (entry) =>
      storage.entries.queueImportedEntry(
        createImportedEntry(entry, { moodsByName, timeZone, createUuid }),
      ),
    );
    const savedVerses = await queueItems(plan.savedVerses, (verse) =>
      queueSavedVerse(account, createImportedVerse(verse, createUuid)),
    );
    return { entries, savedVerses };
  } finally {
    publishWrite(account);
  }
}
