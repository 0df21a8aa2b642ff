import { formatRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { joinNotes } from '@faith-journal/domain/sync/joined-note';
import { resolveSavedVerseWrite } from '@faith-journal/domain/sync/resolve-saved-verse-write';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { createTextSchema } from '@faith-journal/domain/text/character-count';
import {
  MAX_NOTE_LENGTH,
  type SavedVerse,
  type SavedVerseRecord,
} from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';
import type { Account } from './account';
import { publishWrite } from './publish-write';

const NoteSchema = createTextSchema(MAX_NOTE_LENGTH);

function getRecord({ storage }: Account, refKey: string): SavedVerseRecord | undefined {
  return storage.savedVerseQueue.getRecord(refKey) ?? storage.savedVerses.getRecord(refKey);
}

export function getSavedVerse(account: Account, ref: VerseRef): SavedVerse | undefined {
  const record = getRecord(account, formatRefKey(ref));
  return isTombstone(record) ? undefined : record;
}

export function listSavedVerseRecords(account: Account): SavedVerseRecord[] {
  const { savedVerses, savedVerseQueue } = account.storage;
  const refKeys = new Set([...savedVerses.listKeys(), ...savedVerseQueue.listKeys()]);
  return [...refKeys].flatMap((refKey) => getRecord(account, refKey) ?? []);
}

/** In no particular order. */
export function listSavedVerses(account: Account): SavedVerse[] {
  return listSavedVerseRecords(account).flatMap((record) => (isTombstone(record) ? [] : record));
}

/** Joins record with a queued version that it does not descend from, as the server would. */
export function queueSavedVerse({ storage }: Account, record: SavedVerseRecord): void {
  const refKey = formatRefKey(record.ref);
  const queuedRecord = storage.savedVerseQueue.getRecord(refKey);
  storage.savedVerseQueue.setRecord(refKey, resolveSavedVerseWrite(queuedRecord, record));
}

function writeVersion<Version extends SavedVerseRecord>(
  account: Account,
  version: Version,
): Version {
  const writeIds = [...version.writeIds, account.ports.idGenerator.createUuid()];
  const record = { ...version, writeIds };
  queueSavedVerse(account, record);
  publishWrite(account);
  return record;
}

/** Undoes unsaveVerse. A note that another device wrote meanwhile is joined with verse's. */
export function restoreSavedVerse(
  account: Account,
  verse: Omit<SavedVerse, 'writeIds'>,
): SavedVerse {
  const writeIds = getRecord(account, formatRefKey(verse.ref))?.writeIds ?? [];
  const note = joinNotes(getSavedVerse(account, verse.ref)?.note ?? null, verse.note);
  return writeVersion(account, { ...verse, writeIds, note });
}

export function saveVerse(account: Account, ref: VerseRef): SavedVerse {
  const savedAt = account.ports.clock.getCurrentTime().toISOString();
  return getSavedVerse(account, ref) ?? restoreSavedVerse(account, { ref, note: null, savedAt });
}

/** Removes the note too, so the caller offers restoreSavedVerse as Undo. */
export function unsaveVerse(account: Account, { ref, writeIds }: SavedVerse): void {
  writeVersion(account, { ref, writeIds, isDeleted: true });
}

/**
 * baseVerse is the version that the editor opened, not the current one, so that a version that
 * arrived meanwhile is joined. Returns the base for a further edit. Throws above MAX_NOTE_LENGTH.
 */
export function setVerseNote(account: Account, baseVerse: SavedVerse, text: string): SavedVerse {
  const note = text.trim() === '' ? null : text;
  if (note === baseVerse.note) return baseVerse;
  v.assert(NoteSchema, text);
  return writeVersion(account, { ...baseVerse, note });
}
