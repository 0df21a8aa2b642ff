import type { Account } from './account';

/** Shows a queued write on the screens and starts its upload. */
export function publishWrite(account: Account): void {
  account.notifyChange();
  void account.syncEngine.requestSync();
}
