import * as v from 'valibot';
import type { KeyValueStore } from '../ports/key-value-store';
import { parseJson } from './parse-json';
import { sliceKeyRange } from './sorted-keys';

/** The JSON records under one key prefix. Keys exclude the prefix. */
export interface Table<Value> {
  listKeys(): string[];
  listRecords(): Value[];
  countRecords(): number;
  /** Parses on first use, then returns the same object until the key is written again. */
  getRecord(key: string): Value | undefined;
  /** Throws a ValiError, and writes nothing, when record could not be read back. */
  setRecord(key: string, record: Value): void;
  removeRecord(key: string): void;
}

export interface StoredValue<Value> {
  getValue(): Value | undefined;
  setValue(value: Value): void;
}

export interface TableSource {
  store: KeyValueStore;
  /** All keys of store at start-up, in descending order. */
  sortedKeys: readonly string[];
  /** Called before a value that fails validation is removed from its key. */
  onUnreadableValue(storeKey: string, json: string): void;
}

/** The members of Set with which a table tracks its keys. */
export interface KeySet extends Pick<Set<string>, 'has' | 'delete' | 'size'> {
  add(key: string): void;
  values(): Iterable<string>;
}

export function createTable<Value>(
  source: TableSource,
  prefix: string,
  keys: KeySet,
  schema: v.GenericSchema<Value>,
): Table<Value> {
  const { store } = source;
  const parsedRecords = new Map<string, Value>();

  function getRecord(key: string): Value | undefined {
    if (!keys.has(key)) return undefined;
    return parsedRecords.get(key) ?? loadRecord(key);
  }

  function loadRecord(key: string): Value | undefined {
    const json = store.getString(prefix + key) ?? '';
    const record = parseJson(schema, json);
    if (record === undefined) {
      source.onUnreadableValue(prefix + key, json);
      removeRecord(key);
    } else {
      parsedRecords.set(key, record);
    }
    return record;
  }

  function setRecord(key: string, record: Value): void {
    store.setString(prefix + key, JSON.stringify(v.parse(schema, record)));
    keys.add(key);
    parsedRecords.set(key, record);
  }

  function removeRecord(key: string): void {
    if (!keys.has(key)) return;
    store.removeKey(prefix + key);
    keys.delete(key);
    parsedRecords.delete(key);
  }

  return {
    listKeys: () => [...keys.values()],
    listRecords: () => [...keys.values()].map(getRecord).filter((record) => record !== undefined),
    countRecords: () => keys.size,
    getRecord,
    setRecord,
    removeRecord,
  };
}

/** Returns the keys under prefix at start-up, without prefix, in descending order. */
export function listInitialKeys({ sortedKeys }: TableSource, prefix: string): string[] {
  return sliceKeyRange(sortedKeys, prefix, prefix).map((key) => key.slice(prefix.length));
}

/** Until the first write, the table lists its keys in descending order. */
export function openTable<Value>(
  source: TableSource,
  prefix: string,
  schema: v.GenericSchema<Value>,
): Table<Value> {
  return createTable(source, prefix, new Set(listInitialKeys(source, prefix)), schema);
}

export function openValue<Value>(
  source: TableSource,
  key: string,
  schema: v.GenericSchema<Value>,
): StoredValue<Value> {
  const keys = new Set(source.store.getString(key) === undefined ? [] : [key]);
  const table = createTable(source, '', keys, schema);
  return {
    getValue: () => table.getRecord(key),
    setValue: (value) => table.setRecord(key, value),
  };
}
