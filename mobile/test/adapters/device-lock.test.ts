import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from '../../src/adapters/device-lock';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

it.each([
  [null, 'NONE', 'FACIAL_RECOGNITION'],
  ['passcode', 'SECRET', 'FACIAL_RECOGNITION'],
  [
    Platform.select({ ios: 'faceId', android: 'biometrics' }),
    'BIOMETRIC_STRONG',
    'FACIAL_RECOGNITION',
  ],
  [Platform.select({ ios: 'touchId', android: 'biometrics' }), 'BIOMETRIC_STRONG', 'FINGERPRINT'],
])('reports %s for the level %s with %s hardware', async (expectedMethod, level, type) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType[type],
  ]);

  expect(await deviceLock.getUnlockMethod()).toBe(expectedMethod);
});

it.each([
  [true, { success: true }],
  [false, { success: false, error: 'user_cancel' }],
])('resolves %s for the authentication result %j', async (expectedValue, result) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);

  expect(await deviceLock.authenticateUser('Unlock')).toBe(expectedValue);
});

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])(
  "sets app switcher protection to %s with the platform's function",
  async (isEnabled, functionNames) => {
    await deviceLock.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
  },
);
