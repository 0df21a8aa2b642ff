import type { Settings, User } from '@faith-journal/domain/users/user';
import type { Account } from './account';
import { publishWrite } from './publish-write';

/** Returns the confirmed user overlaid with the queued fields. */
export function getSettings({ storage, initialUser }: Account): User {
  const confirmedUser = storage.user.getValue() ?? initialUser;
  return storage.settingQueue
    .listRecords()
    .reduce<User>((user, setting) => ({ ...user, ...setting }), confirmedUser);
}

/** Queues each field separately, so that a rejected field does not block the others. */
export function updateSettings(account: Account, changes: Partial<Settings>): void {
  for (const [field, value] of Object.entries(changes)) {
    account.storage.settingQueue.setRecord(field, { [field]: value });
  }
  publishWrite(account);
}
