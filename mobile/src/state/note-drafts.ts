import { formatRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { rebaseNoteEdit } from '@faith-journal/domain/sync/joined-note';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import type { NoteDraft } from '../storage/note-draft';
import type { Account } from './account';
import { getSavedVerse, setVerseNote } from './saved-verses';

export type { NoteDraft };

export function getNoteDraft({ storage }: Account, ref: VerseRef): NoteDraft | undefined {
  return storage.noteDrafts.getRecord(formatRefKey(ref));
}

function listDraftsWithNewText({ storage }: Account): NoteDraft[] {
  return storage.noteDrafts
    .listRecords()
    .filter(({ baseVerse, text }) => text.trim() !== '' && text !== baseVerse.note);
}

export function hasNoteDraft(account: Account): boolean {
  return listDraftsWithNewText(account).length > 0;
}

/** Returns the drafts whose verse is no longer saved. saveNoteDraft saves that verse again. */
export function listOrphanedNoteDrafts(account: Account): NoteDraft[] {
  return listDraftsWithNewText(account).filter(
    ({ baseVerse }) => getSavedVerse(account, baseVerse.ref) === undefined,
  );
}

/** Resumes the stored draft, if any, together with whatever the note has gained since. */
export function openNoteDraft(account: Account, savedVerse: SavedVerse): NoteDraft {
  const draft = getNoteDraft(account, savedVerse.ref);
  const { note } = savedVerse;
  const text = draft ? rebaseNoteEdit(draft.text, draft.baseVerse.note, note) : (note ?? '');
  return { baseVerse: savedVerse, text };
}

/** Runs on every keystroke, so it does not notify other screens. */
export function writeNoteDraft({ storage }: Account, draft: NoteDraft): void {
  storage.noteDrafts.setRecord(formatRefKey(draft.baseVerse.ref), draft);
}

export function discardNoteDraft(account: Account, { baseVerse }: NoteDraft): void {
  account.storage.noteDrafts.removeRecord(formatRefKey(baseVerse.ref));
  account.notifyChange();
}

/** Undoes discardNoteDraft. */
export function restoreNoteDraft(account: Account, draft: NoteDraft): void {
  writeNoteDraft(account, draft);
  account.notifyChange();
}

/** Throws, and keeps the draft, when text exceeds MAX_NOTE_LENGTH or the storage write fails. */
export function saveNoteDraft(account: Account, { baseVerse, text }: NoteDraft): void {
  try {
    setVerseNote(account, baseVerse, text);
    account.storage.noteDrafts.removeRecord(formatRefKey(baseVerse.ref));
  } finally {
    account.notifyChange();
  }
}
