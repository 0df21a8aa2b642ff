import type { Entry } from '@faith-journal/domain/entries/entry';
import type { Recommendation } from '@faith-journal/domain/entries/recommendation';
import { useMemo, useState } from 'react';
import { useAccount } from './account-context';
import { matchEntryVerses, retryRecommendations } from './entry-actions';
import { useEntryStatus } from './use-entries';
import { useRequest, type Request } from './use-request';
import { useResultPolling } from './use-result-polling';
import { useSyncFailure } from './use-sync-status';

export interface EntryRecommendations {
  status: 'loading' | 'offline' | 'failed' | 'ready';
  /** The matcher's verses when offline or failed. Empty when loading, or ready with no verses. */
  recommendations: Recommendation[];
  retryRequest: () => void;
}

/** Polls while entry is pending. An entry that had already failed is retried on mount. */
export function useRecommendations(entry: Entry): EntryRecommendations {
  const account = useAccount();
  const syncFailure = useSyncFailure();
  const { rejectionReason } = useEntryStatus(entry);
  const createRetry = (): Request => () => retryRecommendations(account, entry.id);
  const [retry, setRetry] = useState(() => (entry.recState === 'failed' ? createRetry() : null));
  const retryResult = useRequest(entry.recState === 'ready' ? null : retry);
  useResultPolling(entry.recState === 'pending' && rejectionReason === null);

  function getStatus(): EntryRecommendations['status'] {
    if (entry.recState === 'ready') return 'ready';
    if (retry && !retryResult) return 'loading';
    if (syncFailure === 'offline') return 'offline';
    return entry.recState === 'failed' || syncFailure || rejectionReason ? 'failed' : 'loading';
  }

  const status = getStatus();
  const recommendations = useMemo(() => {
    if (status === 'loading') return [];
    return status === 'ready' ? entry.recommendations : matchEntryVerses(account, entry);
  }, [account, entry, status]);

  return { status, recommendations, retryRequest: () => setRetry(() => createRetry()) };
}
