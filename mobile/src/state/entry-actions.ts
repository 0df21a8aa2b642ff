import { hasTextOrTags, type Entry } from '@faith-journal/domain/entries/entry';
import type { Recommendation } from '@faith-journal/domain/entries/recommendation';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { isSameReflection } from '@faith-journal/domain/sync/resolve-entry-write';
import { includesAllWriteIds } from '@faith-journal/domain/sync/write-ids';
import { getRepeatWindowStart } from '@faith-journal/domain/verses/repeat-window';
import type { Draft } from '../storage/draft';
import type { Account } from './account';
import { readDeviceState } from './device-state';
import { discardDraft, hasUnsavedContent } from './drafts';
import { listEntriesCreatedSince } from './entry-queries';
import { publishWrite } from './publish-write';
import { sendJobRequest, type RequestResult } from './send-request';
import { getSettings, updateSettings } from './settings';

type VerseFields = Pick<Entry, 'isModelEligible' | 'recState' | 'recommendations'>;

/** Returns the matcher's verses, avoiding those of other entries in the last 14 days. */
export function matchEntryVerses(
  { storage, store }: Account,
  entry: Pick<Entry, 'id' | 'mood' | 'tags' | 'text'>,
): Recommendation[] {
  const { localDateTime, localeSettings } = store.getState();
  const minCreatedAt = getRepeatWindowStart(localDateTime.localDate, localeSettings.timeZone);
  const recentRefs = listEntriesCreatedSince(storage.entries.getIndex(), minCreatedAt)
    .filter(({ id }) => id !== entry.id)
    .flatMap(({ recommendations }) => recommendations.map(({ ref }) => ref));
  return matchPassages(entry, recentRefs);
}

/** Parses the last 14 days and builds the safety detectors' tables, so that the save need not. */
export function warmUpMatcher(account: Account, draft: Draft): void {
  matchEntryVerses(account, { ...draft, id: draft.entryId });
}

function chooseVerseFields(account: Account, draft: Draft): VerseFields {
  // The current version comes first, because its job may have finished since the draft opened.
  const unchangedEntry = [
    account.storage.entries.getEntryById(draft.entryId),
    draft.baseEntry,
  ].find((entry) => entry && isSameReflection(entry, draft));
  if (unchangedEntry) {
    const { isModelEligible, recState, recommendations } = unchangedEntry;
    return { isModelEligible, recState, recommendations };
  }
  // An edit never makes an entry eligible: the entry may have been imported.
  const isModelEligible =
    getSettings(account).aiConsent === 'granted' && (draft.baseEntry?.isModelEligible ?? true);
  if (!hasTextOrTags(draft)) return { isModelEligible, recState: 'ready', recommendations: [] };
  if (isModelEligible) return { isModelEligible, recState: 'pending', recommendations: [] };
  const recommendations = matchEntryVerses(account, { ...draft, id: draft.entryId });
  return { isModelEligible, recState: 'ready', recommendations };
}

/** Throws, and keeps the draft, when its text exceeds the limit or the storage write fails. */
export function saveDraft(account: Account, draft: Draft): Entry {
  const { entryId, writeId, baseEntry, localDate, mood, tags, text } = draft;
  if (baseEntry && !hasUnsavedContent(draft)) {
    discardDraft(account, entryId);
    return baseEntry;
  }
  const now = account.ports.clock.getCurrentTime().toISOString();
  const entry: Entry = {
    id: entryId,
    writeIds: [...(baseEntry?.writeIds ?? []), writeId],
    createdAt: baseEntry?.createdAt ?? now,
    updatedAt: now,
    localDate,
    localTime: baseEntry?.localTime ?? readDeviceState(account.ports).localDateTime.localTime,
    mood,
    tags,
    text,
    ...chooseVerseFields(account, draft),
  };
  account.storage.entries.queue.setRecord(entryId, entry);
  account.storage.drafts.removeRecord(entryId);
  publishWrite(account);
  return entry;
}

/** Returns undefined while the entry has a draft: any other write would conflict with its save. */
function getWritableEntry({ storage }: Account, entryId: string): Entry | undefined {
  return storage.drafts.getRecord(entryId) ? undefined : storage.entries.getEntryById(entryId);
}

function updateVerseFields(account: Account, entry: Entry, changes: Partial<VerseFields>): void {
  const writeIds = [...entry.writeIds, account.ports.idGenerator.createUuid()];
  account.storage.entries.queue.setRecord(entry.id, { ...entry, ...changes, writeIds });
  publishWrite(account);
}

/** entryId names the entry whose save prompted the question. Granting makes it eligible. */
export function answerAiConsent(
  account: Account,
  aiConsent: 'granted' | 'declined',
  entryId?: string,
): void {
  updateSettings(account, { aiConsent });
  const entry = entryId && getWritableEntry(account, entryId);
  if (aiConsent === 'declined' || !entry || entry.isModelEligible) return;
  const recState = hasTextOrTags(entry) ? 'pending' : 'ready';
  updateVerseFields(account, entry, { isModelEligible: true, recState, recommendations: [] });
}

/** Stores the matcher's verses. Does nothing while the entry has a draft. */
export function findEntryVerses(account: Account, entryId: string): void {
  const entry = getWritableEntry(account, entryId);
  if (!entry) return;
  const recommendations = matchEntryVerses(account, entry);
  updateVerseFields(account, entry, { recState: 'ready', recommendations });
}

/** Takes the version that the user saw, so that an unseen edit from another device survives. */
export function deleteEntry(account: Account, { id, writeIds }: Entry): void {
  const writeId = account.ports.idGenerator.createUuid();
  account.storage.drafts.removeRecord(id);
  account.storage.entries.queue.setRecord(id, {
    id,
    writeIds: [...writeIds, writeId],
    isDeleted: true,
  });
  publishWrite(account);
}

/** Restarts a failed job. For an entry in any other state, retries the sync. */
export async function retryRecommendations(
  account: Account,
  entryId: string,
): Promise<RequestResult> {
  const { entries } = account.storage;
  const entry = entries.getEntryById(entryId);
  if (entry?.recState !== 'failed') {
    await account.syncEngine.waitForNextCycle();
    return {};
  }
  if (getSettings(account).aiConsent !== 'granted') {
    findEntryVerses(account, entryId);
    return {};
  }
  return sendJobRequest(account, {
    getStoredRow: () => entries.confirmed.getRecordById(entryId),
    startJob: () => account.api.entries.retryRecommendations.mutate({ id: entryId }),
    storeRow(row) {
      // This request has no epoch, so a restored server can answer with an older version.
      const storedWriteIds = entries.confirmed.getRecordById(entryId)?.writeIds ?? [];
      if (includesAllWriteIds(row.writeIds, storedWriteIds)) entries.storeConfirmedRecord(row);
    },
  });
}
