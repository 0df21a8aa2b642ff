import type { Settings, User } from '@faith-journal/domain/users/user';
import { DEFAULT_DEVICE_PREFERENCES, type DevicePreferences } from '../storage/device-preferences';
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

export function getDevicePreferences({ storage }: Account): DevicePreferences {
  return { ...DEFAULT_DEVICE_PREFERENCES, ...storage.preferences.getValue() };
}

export function updateDevicePreferences(
  account: Account,
  changes: Partial<DevicePreferences>,
): void {
  account.storage.preferences.setValue({ ...getDevicePreferences(account), ...changes });
  account.notifyChange();
}

/** Queues this device's notification permission for the server, unless it is unchanged. */
export function reportPushDevice(account: Account, enabled: boolean): void {
  const previousDevice = getDevicePreferences(account).pushDevice;
  if (previousDevice?.enabled === enabled) return;
  const deviceId = previousDevice?.deviceId ?? account.ports.idGenerator.createUuid();
  account.storage.pushDeviceQueue.setRecord(deviceId, { deviceId, enabled });
  updateDevicePreferences(account, { pushDevice: { deviceId, enabled } });
  publishWrite(account);
}
