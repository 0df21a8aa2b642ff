import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import type { UnlockMethod } from '../ports/device-lock';
import { useAccount } from '../state/account-context';
import { useDependencies } from '../state/dependencies-context';
import { updateDevicePreferences } from '../state/device-preferences';
import { useDevicePreferences } from '../state/use-settings';
import { useSystemSetting } from '../state/use-system-setting';
import { SwitchRow } from '../ui/switch-row';
import { useShowSnackbar } from './snackbar-provider';

const LABELS: Record<UnlockMethod, string> = {
  faceId: 'Lock with Face ID',
  touchId: 'Lock with Touch ID',
  biometrics: 'Lock with fingerprint or face',
  passcode: 'Lock with passcode',
};

export function AppLockRow(): ReactElement {
  const account = useAccount();
  const { deviceLock } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const { isAppLockEnabled } = useDevicePreferences();
  const [unlockMethod] = useSystemSetting(() => deviceLock.getUnlockMethod());
  // Holds the switch in its new position while the system prompt is open.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const hasScreenLock = unlockMethod !== null;

  async function setAppLock(isEnabled: boolean): Promise<void> {
    setPendingValue(isEnabled);
    try {
      const promptMessage = isEnabled ? 'Lock your journal' : 'Turn off the journal lock';
      if (await deviceLock.authenticateUser(promptMessage)) {
        updateDevicePreferences(account, { isAppLockEnabled: isEnabled });
      }
    } catch {
      showSnackbar({ message: 'The lock couldn’t be changed. Please try again.' });
    }
    setPendingValue(null);
  }

  return (
    <SwitchRow
      icon={Lock}
      label={unlockMethod ? LABELS[unlockMethod] : 'Lock your journal'}
      description={hasScreenLock ? undefined : 'Set a screen lock first'}
      value={hasScreenLock && (pendingValue ?? isAppLockEnabled)}
      isDisabled={!hasScreenLock || pendingValue !== null}
      onChange={(isEnabled) => void setAppLock(isEnabled)}
    />
  );
}
