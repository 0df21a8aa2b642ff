import { useState } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { getDevicePreferences, updateDevicePreferences } from '../../state/device-preferences';
import { useSystemSetting } from '../../state/use-system-setting';

const SPEECH_PROVIDER_NAME = Platform.OS === 'android' ? 'Google' : 'Apple';

interface DictationAccess {
  isPermissionDenied: boolean;
  /** Resolves the recognition options, or null when the user refuses. */
  requestAccess: () => Promise<{ isOnDevice: boolean } | null>;
}

/** The system permission, and the user's consent when audio may leave the device. */
export function useDictationAccess(): DictationAccess {
  const account = useAccount();
  const { accessibility, dialogs, speechRecognizer } = useDependencies();
  const [permission, setPermission] = useSystemSetting(() => speechRecognizer.getPermission());
  // After a first refusal, Android still reports `undetermined`.
  const [wasPromptRefused, setWasPromptRefused] = useState(false);
  const isPermissionDenied =
    permission === 'denied' || (permission === 'undetermined' && wasPromptRefused);

  async function confirmOffDeviceDictation(): Promise<boolean> {
    if (getDevicePreferences(account).isOffDeviceDictationAllowed) return true;
    const isAllowed = await dialogs.requestConfirmation({
      title: `Dictate with ${SPEECH_PROVIDER_NAME}’s help?`,
      message: `This phone may send what you say to ${SPEECH_PROVIDER_NAME} to turn it into text.`,
      confirmLabel: 'Allow',
      cancelLabel: 'I’ll type',
      isDestructive: false,
    });
    if (isAllowed) updateDevicePreferences(account, { isOffDeviceDictationAllowed: true });
    return isAllowed;
  }

  async function requestAccess(): ReturnType<DictationAccess['requestAccess']> {
    const requestResult = await speechRecognizer.requestPermission();
    setPermission(requestResult);
    if (requestResult !== 'granted') {
      setWasPromptRefused(true);
      accessibility.announceMessage('Dictation is off');
      return null;
    }
    const isOnDevice = await speechRecognizer.isOnDeviceAssured();
    return isOnDevice || (await confirmOffDeviceDictation()) ? { isOnDevice } : null;
  }

  return { isPermissionDenied, requestAccess };
}
