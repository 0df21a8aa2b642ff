import { EntryRecordSchema, type EntryRecord } from '@faith-journal/domain/entries/entry';
import { formatEntryKey, getEntryId } from './entry-key';
import { openTable, type Table, type TableSource } from './table';

/** A table of entry records under their entry keys, which holds at most one record per ID. */
export interface EntryTable extends Omit<Table<EntryRecord>, 'setRecord' | 'removeRecord'> {
  getKeyById(id: string): string | undefined;
  getRecordById(id: string): EntryRecord | undefined;
  storeRecord(record: EntryRecord): void;
  removeRecordById(id: string): void;
}

export function openEntryTable(source: TableSource, prefix: string): EntryTable {
  const table = openTable(source, prefix, EntryRecordSchema);
  let keysById: Map<string, string> | undefined;

  // Built on first use, because start-up reads entries by key only.
  function getKeysById(): Map<string, string> {
    keysById ??= new Map(table.listKeys().map((key) => [getEntryId(key), key]));
    return keysById;
  }

  function getKeyById(id: string): string | undefined {
    return getKeysById().get(id);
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
    getKeysById().set(record.id, key);
  }

  function removeRecordById(id: string): void {
    const key = getKeyById(id);
    if (key !== undefined) table.removeRecord(key);
    getKeysById().delete(id);
  }

  return { ...table, getKeyById, getRecordById, storeRecord, removeRecordById };
}
