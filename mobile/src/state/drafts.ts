import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { hasTextOrTags } from '@faith-journal/domain/entries/entry';
import { isSameReflection } from '@faith-journal/domain/sync/resolve-entry-write';
import type { Draft } from '../storage/draft';
import type { Account } from './account';
import { readDeviceState } from './device-state';

const INITIAL_MOOD = 5;

export interface DraftOptions {
  /** Resumes this entry's draft, or starts an edit of the entry. */
  entryId?: string;
  /** Initial date of a new entry. */
  localDate?: LocalDate;
}

/** Stores nothing: a draft exists from its first writeDraft with unsaved content. */
export function openDraft({ storage, ports }: Account, options: DraftOptions = {}): Draft {
  const storedDraft = options.entryId && storage.drafts.getRecord(options.entryId);
  if (storedDraft) return storedDraft;

  const writeId = ports.idGenerator.createUuid();
  const baseEntry = options.entryId && storage.entries.getEntryById(options.entryId);
  if (baseEntry) {
    const { id, localDate, mood, tags, text } = baseEntry;
    return { entryId: id, writeId, baseEntry, localDate, mood, tags, text };
  }
  const { localDate = readDeviceState(ports).localDateTime.localDate } = options;
  return {
    entryId: writeId,
    writeId,
    baseEntry: null,
    localDate,
    mood: INITIAL_MOOD,
    tags: [],
    text: '',
  };
}

/** False for an unchanged edit, and for a new entry with only a mood and a date. */
export function hasUnsavedContent(draft: Draft): boolean {
  const { baseEntry } = draft;
  if (!baseEntry) return hasTextOrTags(draft);
  return baseEntry.localDate !== draft.localDate || !isSameReflection(baseEntry, draft);
}

/** Notifies no subscriber, so that typing renders only the editor. */
export function writeDraft({ storage }: Account, draft: Draft): void {
  if (hasUnsavedContent(draft)) storage.drafts.setRecord(draft.entryId, draft);
  else storage.drafts.removeRecord(draft.entryId);
}

export function discardDraft(account: Account, entryId: string): void {
  account.storage.drafts.removeRecord(entryId);
  account.notifyChange();
}

/** Newest date first. */
export function listDrafts({ storage }: Account): Draft[] {
  return storage.drafts
    .listRecords()
    .sort((first, second) => second.localDate.localeCompare(first.localDate));
}
