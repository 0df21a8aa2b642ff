import { findHelplineRegion, type HelplineRegion } from '@faith-journal/domain/safety/helplines';
import { useAccountSelector } from './account-context';
import { getDevicePreferences } from './device-preferences';

/** The chosen region, else the device's. Null when the helpline table does not cover it. */
export function useHelplineRegion(): HelplineRegion | null {
  return useAccountSelector((account, { localeSettings }) =>
    findHelplineRegion(
      getDevicePreferences(account).helplineRegionCode ?? localeSettings.regionCode,
    ),
  );
}
