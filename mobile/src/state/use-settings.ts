import type { User } from '@faith-journal/domain/users/user';
import type { DevicePreferences } from '../storage/device-preferences';
import { useAccountSelector } from './account-context';
import { getDevicePreferences } from './device-preferences';
import { getSettings } from './settings';

export function useSettings(): User {
  return useAccountSelector(getSettings);
}

export function useDevicePreferences(): DevicePreferences {
  return useAccountSelector(getDevicePreferences);
}
