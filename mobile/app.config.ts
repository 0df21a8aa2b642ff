import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import tokens from './src/ui/data/tokens.json';

const APPLICATION_ID = 'com.faithmoodjournal.app';
const { light: lightColors, dark: darkColors } = tokens.colors;

const API_ACCESS_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};
// Health covers moods, SensitiveInfo religious belief, and DeviceID the reminder permission record.
const COLLECTED_DATA_TYPES = ['UserID', 'DeviceID', 'OtherUserContent', 'Health', 'SensitiveInfo'];

// Added by Expo's template or by libraries, for features that the app does not use.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers a callback that needs it at launch.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Returns an absolute path, as the project in dev/ extends this config from another root. */
function resolveAsset(name: string): string {
  return path.join(__dirname, 'assets', `${name}.png`);
}

const config: ExpoConfig = {
  name: 'Faith Mood Journal',
  slug: 'faith-mood-journal',
  version: '1.0.0',
  scheme: 'faithmoodjournal',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: resolveAsset('icon'),
  primaryColor: lightColors.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: resolveAsset('icon'), dark: resolveAsset('icon-dark') },
    usesAppleSignIn: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: resolveAsset('adaptive-background'),
      foregroundImage: resolveAsset('adaptive-foreground'),
      monochromeImage: resolveAsset('adaptive-monochrome'),
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    'expo-apple-authentication',
    'expo-localization',
    'expo-secure-store',
    '@faith-journal/mobile/plugins/without-dev-client.ts',
    [
      '@faith-journal/mobile/plugins/with-android-accent-color.ts',
      { light: lightColors.primary, dark: darkColors.primary },
    ],
    [
      'expo-build-properties',
      {
        // Without scene support, a build made with Xcode 27 crashes at launch on iOS 27.
        ios: { enableSceneSupport: true },
        android: { usesCleartextTraffic: false },
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks your journal when you turn on the app lock.' },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon'), color: lightColors.primary }],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'The microphone lets you speak a journal entry instead of typing it. The app keeps no recording.',
        speechRecognitionPermission:
          'Speech recognition turns what you say into the text of your journal entry.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash'),
        imageWidth: 160,
        backgroundColor: lightColors.background,
        dark: { image: resolveAsset('splash-dark'), backgroundColor: darkColors.background },
      },
    ],
  ],
};

export default config;
