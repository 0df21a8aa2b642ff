import { DEFAULT_DEVICE_PREFERENCES, type DevicePreferences } from '../storage/device-preferences';
import type { Account } from './account';
import { publishWrite } from './publish-write';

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
