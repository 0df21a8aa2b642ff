import { formatRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { useAccountSelector } from './account-context';
import { getSavedVerse, listSavedVerses } from './saved-verses';
import { getRejectionReason } from './sync-status';

export function useSavedVerses(): SavedVerse[] {
  return useAccountSelector(listSavedVerses);
}

export function useSavedVerse(ref: VerseRef): SavedVerse | undefined {
  return useAccountSelector((account) => getSavedVerse(account, ref));
}

export function useSavedVerseRejectionReason(ref: VerseRef): string | null {
  return useAccountSelector((account) =>
    getRejectionReason(account, account.storage.savedVerseQueue.getRecord(formatRefKey(ref))),
  );
}
