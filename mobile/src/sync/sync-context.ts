import type { AccountStorage } from '../storage/account-storage';
import type { ApiClient } from './api-client';
import type { ApiFailure } from './api-failure';

/** Results of syncing that last until the app restarts. */
export interface SyncState {
  /** Why the last cycle failed, or null if it succeeded. */
  failure: ApiFailure | null;
  /** By queued record object, so that an edit or a restart sends the record again. */
  rejectionReasons: WeakMap<object, string>;
  /** In order, each write of this device that the server stored under another entry ID. */
  entryIdChanges: { previousId: string; nextId: string }[];
  pulledRowCount: number;
  remainingRowCount: number;
}

export interface SyncContext {
  api: ApiClient;
  storage: AccountStorage;
  syncState: SyncState;
  /** Tells subscribers that storage or syncState changed. */
  notifyChange: () => void;
}

export function createSyncState(): SyncState {
  return {
    failure: null,
    rejectionReasons: new WeakMap(),
    entryIdChanges: [],
    pulledRowCount: 0,
    remainingRowCount: 0,
  };
}
