import { LicensedTextSchema, type LicensedText } from '@faith-journal/domain/bible/licensed-text';
import {
  LicensedTranslationSchema,
  type LicensedTranslation,
} from '@faith-journal/domain/bible/translations';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import {
  SettingsSchema,
  UserSchema,
  type Settings,
  type User,
} from '@faith-journal/domain/users/user';
import { DailyVerseSchema, type DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import {
  GeneratedTextSchema,
  type GeneratedText,
} from '@faith-journal/domain/verses/generated-text';
import {
  SavedVerseRecordSchema,
  type SavedVerseRecord,
} from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';
import type { KeyValueStore } from '../ports/key-value-store';
import {
  PushDeviceSchema,
  StoredPreferencesSchema,
  type DevicePreferences,
  type PushDevice,
} from './device-preferences';
import { DraftSchema, type Draft } from './draft';
import { openEntryStorage, type EntryStorage } from './entry-storage';
import { ensureFormatVersion } from './format-version';
import { NoteDraftSchema, type NoteDraft } from './note-draft';
import { sortKeys } from './sorted-keys';
import { openTable, openValue, type StoredValue, type Table, type TableSource } from './table';

export const USER_KEY = 'user';

const SyncCursorSchema = v.object({
  syncEpoch: v.string(),
  cursor: v.number(),
  isFirstDownloadComplete: v.boolean(),
});
export type SyncCursor = v.InferOutput<typeof SyncCursorSchema>;

const UnreadableValueSchema = v.object({ storeKey: v.string(), rawValue: v.string() });
export type UnreadableValue = v.InferOutput<typeof UnreadableValueSchema>;

/** One account's records. docs/sync.md describes the keys. */
export interface AccountStorage {
  entries: EntryStorage;
  drafts: Table<Draft>;
  savedVerses: Table<SavedVerseRecord>;
  savedVerseQueue: Table<SavedVerseRecord>;
  noteDrafts: Table<NoteDraft>;
  user: StoredValue<User>;
  settingQueue: Table<Partial<Settings>>;
  pushDeviceQueue: Table<PushDevice>;
  dailyVerses: Table<DailyVerse>;
  fallbackDailyVerse: StoredValue<Pick<DailyVerse, 'localDate' | 'ref'>>;
  generatedTexts: Table<GeneratedText>;
  licensedTexts: Table<LicensedText>;
  licensedTranslations: StoredValue<LicensedTranslation[]>;
  preferences: StoredValue<Partial<DevicePreferences>>;
  syncCursor: StoredValue<SyncCursor>;
  unreadableValues: Table<UnreadableValue>;
}

/**
 * Completes each save whose second write, the removal of the draft, a crash or a full disk
 * prevented. The server would ignore another save of that draft as a repeat.
 */
function removeSavedDrafts({ drafts, entries }: AccountStorage): void {
  for (const { entryId, writeId } of drafts.listRecords()) {
    const records = [
      entries.queue.getRecord(entryId),
      entries.confirmed.getRecordById(entryId),
      // A conflict copy has the write ID as its ID.
      entries.confirmed.getRecordById(writeId),
    ];
    if (records.some((record) => record?.writeIds.includes(writeId))) drafts.removeRecord(entryId);
  }
}

/** A note draft that outlives its save would bring its text back after a later edit. */
function removeSavedNoteDrafts({ noteDrafts, savedVerseQueue }: AccountStorage): void {
  for (const refKey of noteDrafts.listKeys()) {
    const queuedRecord = savedVerseQueue.getRecord(refKey);
    if (!queuedRecord || isTombstone(queuedRecord)) continue;
    if (queuedRecord.note === noteDrafts.getRecord(refKey)?.text) noteDrafts.removeRecord(refKey);
  }
}

/** Values are validated lazily, so any read can call onUnreadableValue. */
export function openAccountStorage(
  store: KeyValueStore,
  onUnreadableValue: () => void,
): AccountStorage {
  ensureFormatVersion(store);
  const source = { store, sortedKeys: sortKeys(store.getAllKeys()), onUnreadableValue };
  const syncCursor = openValue(source, 'syncCursor', SyncCursorSchema);
  const unreadableValues = openTable(source, 'unreadable/', UnreadableValueSchema);

  // The server has a copy of a confirmed value, so a pull from cursor 0 replaces it.
  const confirmedSource: TableSource = {
    ...source,
    onUnreadableValue() {
      const currentCursor = syncCursor.getValue();
      if (currentCursor) syncCursor.setValue({ ...currentCursor, cursor: 0 });
      onUnreadableValue();
    },
  };
  // An unsynced value is the only copy, so it moves to a key that no later write replaces.
  const unsyncedSource: TableSource = {
    ...source,
    onUnreadableValue(storeKey, rawValue) {
      const key = `${unreadableValues.countRecords()}/${storeKey}`;
      unreadableValues.setRecord(key, { storeKey, rawValue });
      onUnreadableValue();
    },
  };

  const storage: AccountStorage = {
    entries: openEntryStorage(confirmedSource, unsyncedSource),
    drafts: openTable(unsyncedSource, 'draft/', DraftSchema),
    savedVerses: openTable(confirmedSource, 'savedVerse/', SavedVerseRecordSchema),
    savedVerseQueue: openTable(unsyncedSource, 'queue/savedVerse/', SavedVerseRecordSchema),
    noteDrafts: openTable(unsyncedSource, 'noteDraft/', NoteDraftSchema),
    user: openValue(source, USER_KEY, UserSchema),
    settingQueue: openTable(unsyncedSource, 'queue/setting/', v.partial(SettingsSchema)),
    pushDeviceQueue: openTable(source, 'queue/pushDevice/', PushDeviceSchema),
    dailyVerses: openTable(confirmedSource, 'dailyVerse/', DailyVerseSchema),
    fallbackDailyVerse: openValue(
      source,
      'fallbackDailyVerse',
      v.pick(DailyVerseSchema, ['localDate', 'ref']),
    ),
    generatedTexts: openTable(confirmedSource, 'generatedText/', GeneratedTextSchema),
    licensedTexts: openTable(source, 'licensedText/', LicensedTextSchema),
    licensedTranslations: openValue(
      source,
      'licensedTranslations',
      v.array(LicensedTranslationSchema),
    ),
    preferences: openValue(source, 'preferences', StoredPreferencesSchema),
    syncCursor,
    unreadableValues,
  };
  removeSavedDrafts(storage);
  removeSavedNoteDrafts(storage);
  return storage;
}
