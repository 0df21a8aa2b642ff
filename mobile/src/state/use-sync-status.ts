import type { UnreadableValue } from '../storage/account-storage';
import type { ApiFailure } from '../sync/api-failure';
import { useAccountSelector } from './account-context';
import { getSyncStatus, type SyncStatus } from './sync-status';

export function useSyncStatus(): SyncStatus {
  return useAccountSelector(getSyncStatus);
}

export function useSyncFailure(): ApiFailure | null {
  return useAccountSelector((account) => account.syncState.failure);
}

/** Queued records and drafts that failed validation, with their raw text. */
export function useUnreadableValues(): UnreadableValue[] {
  return useAccountSelector((account) => account.storage.unreadableValues.listRecords());
}
