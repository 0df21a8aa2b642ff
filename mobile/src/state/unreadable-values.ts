import type { Account } from './account';

export function discardUnreadableValues(account: Account): void {
  const { unreadableValues } = account.storage;
  for (const key of unreadableValues.listKeys()) unreadableValues.removeRecord(key);
  account.notifyChange();
}
