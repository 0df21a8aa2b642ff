import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { resolveEntryWrite } from '@faith-journal/domain/sync/resolve-entry-write';
import { resolveSavedVerseWrite } from '@faith-journal/domain/sync/resolve-saved-verse-write';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { formatEntryKey } from '../../src/storage/entry-key';

const KEY_FORMATTERS = {
  entries: (row) => row.id,
  savedVerses: (row) => formatRefKey(row.ref),
  dailyVerses: (row) => row.localDate,
  generatedTexts: (row) => `${row.localDate}/${formatRefKey(row.ref)}/${row.kind}`,
};
type TableName = keyof typeof KEY_FORMATTERS;

/** One user's rows on the fake server, each stamped with a sync version. */
export function createServerRows() {
  let itemsByKey = new Map();
  let syncVersion = 0;

  const formatKey = (table: TableName, row) => `${table}/${KEY_FORMATTERS[table](row)}`;
  const findRow = (table: TableName, key) => itemsByKey.get(formatKey(table, key))?.row;
  const listRows = (table: TableName, items = [...itemsByKey.values()]) =>
    items.filter((item) => item.table === table).map((item) => item.row);

  function storeRow(table: TableName, row) {
    syncVersion += 1;
    itemsByKey.set(formatKey(table, row), { table, row, syncVersion });
    return row;
  }

  /** Returns every row that shares a first write ID with one of writes. */
  function writeEntries(writes) {
    const groups = new Map(writes.map((write) => [write.writeIds[0], new Map()]));
    for (const row of listRows('entries')) groups.get(row.writeIds[0])?.set(row.id, row);
    for (const write of writes) {
      const rowsById = groups.get(write.writeIds[0]);
      const row = resolveEntryWrite([...rowsById.values()], write);
      if (row) rowsById.set(row.id, storeRow('entries', row));
    }
    return [...groups.values()].flatMap((rowsById) => [...rowsById.values()]);
  }

  function getChanges(cursor: number, limit: number) {
    const items = [...itemsByKey.values()]
      .filter((item) => item.syncVersion > cursor)
      .sort((first, second) => first.syncVersion - second.syncVersion);
    const page = items.slice(0, limit);
    return {
      ...Object.fromEntries(
        Object.keys(KEY_FORMATTERS).map((table) => [table, listRows(table, page)]),
      ),
      cursor: page.at(-1)?.syncVersion ?? cursor,
      remainingCount: items.length - page.length,
    };
  }

  return {
    findRow,
    listRows,
    storeRow,
    writeEntries,
    getChanges,
    writeSavedVerse: (write) =>
      storeRow('savedVerses', resolveSavedVerseWrite(findRow('savedVerses', write), write)),
    /** Newest first, without tombstones. */
    listEntries: () =>
      listRows('entries')
        .filter((row) => !isTombstone(row))
        .sort((first, second) => (formatEntryKey(first) < formatEntryKey(second) ? 1 : -1)),
    /** Returns a function that restores the current rows. */
    createBackup() {
      const backup = { itemsByKey: new Map(itemsByKey), syncVersion };
      return () => void ({ itemsByKey, syncVersion } = backup);
    },
  };
}
