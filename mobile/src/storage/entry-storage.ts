import {
  EntryRecordSchema,
  type Entry,
  type EntryRecord,
} from '@faith-journal/domain/entries/entry';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { createEntryIndex, updateEntryIndex, type EntryIndex } from './entry-index';
import { formatEntryKey, getEntryId, isTombstoneKey } from './entry-key';
import { openEntryTable, type EntryTable } from './entry-table';
import { sliceKeyRange } from './sorted-keys';
import { openTable, type Table, type TableSource } from './table';

type ReadonlyEntryTable = Omit<EntryTable, 'storeRecord' | 'removeRecordById'>;

/** The visible version of an entry is the queued one, else the confirmed, else the imported. */
export interface EntryStorage {
  /** Keyed by entry ID. */
  queue: Table<EntryRecord>;
  confirmed: ReadonlyEntryTable;
  importQueue: ReadonlyEntryTable;
  getIndex(): EntryIndex;
  getEntryById(id: string): Entry | undefined;
  queueImportedEntry(entry: Entry): void;
  storeConfirmedRecord(record: EntryRecord): void;
  removeConfirmedRecord(id: string): void;
}

function excludeTombstone(record: EntryRecord | undefined): Entry | undefined {
  return isTombstone(record) ? undefined : record;
}

export function openEntryStorage(
  confirmedSource: TableSource,
  unsyncedSource: TableSource,
): EntryStorage {
  const queue = openTable(unsyncedSource, 'queue/entry/', EntryRecordSchema);
  const confirmed = openEntryTable(confirmedSource, 'entry/');
  const importQueue = openEntryTable(unsyncedSource, 'queue/import/');

  // An entry's key starts with a digit; a tombstone's does not.
  let index = createEntryIndex(sliceKeyRange(confirmed.listKeys(), '0', '9'), getEntryByKey);
  /** Changes that index does not reflect yet. They are merged on the next read. */
  const presenceByKey = new Map<string, boolean>();
  /** Caches the result of the lookups in three tables, for queries over many entries. */
  const visibleEntriesByKey = new Map<string, Entry>();

  function getIndex(): EntryIndex {
    if (presenceByKey.size > 0) index = updateEntryIndex(index, presenceByKey);
    presenceByKey.clear();
    return index;
  }

  function getEntryByKey(key: string): Entry | undefined {
    return visibleEntriesByKey.get(key) ?? loadVisibleEntry(key);
  }

  function loadVisibleEntry(key: string): Entry | undefined {
    const entry = excludeTombstone(
      queue.getRecord(getEntryId(key)) ?? confirmed.getRecord(key) ?? importQueue.getRecord(key),
    );
    if (entry) visibleEntriesByKey.set(key, entry);
    return entry;
  }

  function getEntryById(id: string): Entry | undefined {
    const key = getVisibleKey(id);
    return key === undefined ? undefined : getEntryByKey(key);
  }

  function getVisibleKey(id: string): string | undefined {
    const queuedRecord = queue.getRecord(id);
    if (queuedRecord) return formatEntryKey(queuedRecord);
    return confirmed.getKeyById(id) ?? importQueue.getKeyById(id);
  }

  function setKeyPresence(key: string | undefined, isPresent: boolean): void {
    if (key === undefined || isTombstoneKey(key)) return;
    presenceByKey.set(key, isPresent);
    visibleEntriesByKey.delete(key);
  }

  function writeIndexed(id: string, writeRecord: () => void): void {
    setKeyPresence(getVisibleKey(id), false);
    try {
      writeRecord();
    } finally {
      setKeyPresence(getVisibleKey(id), true);
    }
  }

  for (const id of [...queue.listKeys(), ...importQueue.listKeys().map(getEntryId)]) {
    setKeyPresence(confirmed.getKeyById(id), false);
    setKeyPresence(getVisibleKey(id), true);
  }

  return {
    queue: {
      ...queue,
      setRecord: (id, record) =>
        writeIndexed(id, () => {
          queue.setRecord(id, record);
          importQueue.removeRecordById(id);
        }),
      removeRecord: (id) => writeIndexed(id, () => queue.removeRecord(id)),
    },
    confirmed,
    importQueue,
    getIndex,
    getEntryById,
    queueImportedEntry: (entry) => writeIndexed(entry.id, () => importQueue.storeRecord(entry)),
    storeConfirmedRecord: (record) =>
      writeIndexed(record.id, () => {
        confirmed.storeRecord(record);
        // An imported entry is a first version, so any server row with its ID includes it.
        importQueue.removeRecordById(record.id);
      }),
    removeConfirmedRecord: (id) => writeIndexed(id, () => confirmed.removeRecordById(id)),
  };
}
