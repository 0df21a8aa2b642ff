import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { EmotionTag } from '@faith-journal/domain/entries/emotion-tags';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { useEffect, useMemo } from 'react';
import type { Account } from './account';
import { useAccount, useAccountSelector } from './account-context';
import { filterEntriesByVerse, listEntries } from './entry-queries';
import { loadSearchDocuments, searchEntries } from './entry-search';
import { processInChunks } from './process-in-chunks';
import { useEntryIndex } from './use-entries';

/** Starts parsing the whole journal in the background. Later calls for account do nothing. */
export function preloadJournal({ storage, store, stopSignal }: Account): void {
  if (store.getState().journalCacheState !== 'empty') return;
  store.setState({ journalCacheState: 'loading' });
  const index = storage.entries.getIndex();
  const loading = processInChunks(index.entryKeys, stopSignal, (entryKeys) =>
    loadSearchDocuments(index, entryKeys),
  );
  // This only fills caches. After a failure, the next read parses the remaining entries.
  void Promise.allSettled([loading]).then(() => store.setState({ journalCacheState: 'loaded' }));
}

/** Preloads the journal once isRequired is true. */
function useIsJournalLoaded(isRequired: boolean): boolean {
  const account = useAccount();
  useEffect(() => {
    if (isRequired) preloadJournal(account);
  }, [account, isRequired]);
  return useAccountSelector((_, state) => state.journalCacheState === 'loaded');
}

/** Newest first. Undefined until the journal is parsed, so prefer useEntriesInRange. */
export function useAllEntries(): Entry[] | undefined {
  const index = useEntryIndex();
  const isLoaded = useIsJournalLoaded(true);
  return useMemo(
    () => (isLoaded ? listEntries(index, index.entryKeys) : undefined),
    [index, isLoaded],
  );
}

/** The entries with a recommendation that overlaps ref. Empty until the journal is parsed. */
export function useEntriesWithVerse(ref: VerseRef): Entry[] {
  const entries = useAllEntries();
  return useMemo(() => filterEntriesByVerse(entries ?? [], ref), [entries, ref]);
}

/**
 * Returns entry keys, newest first: all of them without a query or tags. Undefined while the
 * first search parses the journal. tags must keep its identity between renders.
 */
export function useEntrySearch(
  query: string,
  tags: readonly EmotionTag[],
): readonly string[] | undefined {
  const index = useEntryIndex();
  const hasFilter = query !== '' || tags.length > 0;
  const isReady = useIsJournalLoaded(hasFilter) || !hasFilter;
  return useMemo(
    () => (isReady ? searchEntries(index, query, tags) : undefined),
    [index, isReady, query, tags],
  );
}
