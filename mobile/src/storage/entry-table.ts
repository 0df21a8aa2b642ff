import { EntryRecordSchema, type EntryRecord } from '@faith-journal/domain/entries/entry';
import { formatEntryKey, getEntryId } from './entry-key';
import { createTable, listInitialKeys, type KeySet, type Table, type TableSource } from './table';

/** A table of entry records under their entry keys, which holds at most one record per ID. */
export interface EntryTable extends Omit<Table<EntryRecord>, 'setRecord' | 'removeRecord'> {
  getKeyById(id: string): string | undefined;
  getRecordById(id: string): EntryRecord | undefined;
  storeRecord(record: EntryRecord): void;
  removeRecordById(id: string): void;
}

export function openEntryTable(source: TableSource, prefix: string): EntryTable {
  const keysById = new Map(listInitialKeys(source, prefix).map((key) => [getEntryId(key), key]));
  // A view of keysById. A separate Set would hash every key of the journal a second time.
  const keys: KeySet = {
    has: (key) => keysById.get(getEntryId(key)) === key,
    add: (key) => keysById.set(getEntryId(key), key),
    delete: (key) => keysById.delete(getEntryId(key)),
    values: () => keysById.values(),
    get size() {
      return keysById.size;
    },
  };
  const table = createTable(source, prefix, keys, EntryRecordSchema);

  function getKeyById(id: string): string | undefined {
    return keysById.get(id);
  }

  function getRecordById(id: string): EntryRecord | undefined {
    const key = getKeyById(id);
    return key === undefined ? undefined : table.getRecord(key);
  }

  function storeRecord(record: EntryRecord): void {
    const key = formatEntryKey(record);
    // Removing first means that a crash cannot leave two keys for one ID.
    if (getKeyById(record.id) !== key) removeRecordById(record.id);
    table.setRecord(key, record);
  }

  function removeRecordById(id: string): void {
    const key = getKeyById(id);
    if (key !== undefined) table.removeRecord(key);
  }

  return { ...table, getKeyById, getRecordById, storeRecord, removeRecordById };
}
