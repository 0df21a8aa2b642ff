import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '../ports/device-lock';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async getUnlockMethod() {
    const securityLevel = await getEnrolledLevelAsync();
    if (securityLevel === SecurityLevel.NONE) return null;
    if (securityLevel === SecurityLevel.SECRET) return 'passcode';
    if (Platform.OS === 'android') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return result.success;
  },
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      // FLAG_SECURE blanks the snapshot, and also blocks screenshots.
      return isEnabled
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
